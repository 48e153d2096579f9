import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { CARD_COLOUR_VALUES, type CardFields } from '@/core/wallet/card';
import { validateCode } from '@/core/wallet/formats';
import { computeCodeLayout, type Viewport } from '@/core/wallet/layout';
import { CodeSymbol } from '../CodeSymbol';
import { MeasuredArea } from '../MeasuredArea';

const BAR_HEIGHT = 68;

export function CardPreview({ fields }: { fields: CardFields }) {
  const { t } = useTranslation();

  function renderCode(viewport: Viewport) {
    if (validateCode(fields) === null) {
      return (
        <CodeSymbol cardCode={fields} layout={computeCodeLayout(fields, viewport)} barHeight={BAR_HEIGHT} />
      );
    }
    return (
      <View className="items-center gap-0.5 px-3 opacity-65">
        <Icon name={fields.format === 'qr' ? 'qr-code-outline' : 'barcode-outline'} size={30} ink="black" />
        <Text variant="caption" ink="black" className="text-center">
          {t('wallet.form.previewHint')}
        </Text>
      </View>
    );
  }

  return (
    <View
      role="group"
      aria-label={t('wallet.form.preview')}
      className="gap-2.5 rounded-card p-3.5"
      style={{ backgroundColor: CARD_COLOUR_VALUES[fields.colour] }}
    >
      <Text variant="heading" ink="white" numberOfLines={1}>
        {fields.storeName.trim() || t('wallet.form.storePlaceholder')}
      </Text>
      <MeasuredArea className="h-25 rounded-field bg-white">{renderCode}</MeasuredArea>
    </View>
  );
}
