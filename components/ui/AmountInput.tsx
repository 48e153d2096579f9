import { useTranslation } from 'react-i18next';
import { Text as NativeText, TextInput, View } from 'react-native';
import { symbolOf } from '@/core/money/currency';
import { formatPlain } from '@/core/money/format';
import { FieldError, type InputProps } from './Field';
import { usePalette } from './palette';
import { useFormat } from './useFormat';

interface Props extends Omit<InputProps, 'label' | 'onHero'> {
  value: string;
  currency: string;
  error?: string | null;
}

/** The large amount in a form's header. */
export function AmountInput({ value, currency, error, ...input }: Props) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const palette = usePalette();
  const placeholder = formatPlain(0, currency, locale);
  const symbol = symbolOf(currency);
  const type = {
    allowFontScaling: false,
    style: {
      fontSize: Math.max(20, Math.min(44, 340 / (value.length + symbol.length))),
      // With Android's font padding, the largest size is taller than the row.
      includeFontPadding: false,
    },
  };
  return (
    <View className="items-center gap-1">
      <View
        className={`h-14 max-w-full items-center gap-1 ${locale === 'en' ? 'flex-row' : 'flex-row-reverse'}`}
      >
        <NativeText aria-hidden className="font-inter-bold text-white" {...type}>
          {symbol}
        </NativeText>
        {/* An input doesn't grow with its text, so an unseen copy of the text gives it its width. */}
        <View className="h-14 min-w-11 shrink justify-center">
          <NativeText aria-hidden numberOfLines={1} className="px-0.75 font-inter-bold opacity-0" {...type}>
            {value || placeholder}
          </NativeText>
          <TextInput
            aria-label={t('common.amount')}
            value={value}
            placeholder={placeholder}
            placeholderTextColor={palette['hero-faint']}
            cursorColor={palette.white}
            selectionColor={palette['hero-faint']}
            inputMode="decimal"
            maxLength={80}
            className="absolute inset-0 w-full p-0 text-center font-inter-bold text-white outline-0"
            {...type}
            {...input}
          />
        </View>
      </View>
      <FieldError text={error} ink="hero-bad" />
    </View>
  );
}
