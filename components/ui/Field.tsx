import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from './announcements';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { usePalette } from './palette';
import { MAX_TEXT_SCALE, Text } from './Text';
import type { Ink } from './tones';

export interface InputProps extends TextInputProps {
  label: string;
  onHero?: boolean;
  ref?: Ref<TextInput>;
}

/** Bare text entry, for a place in a card's row. Its label is for screen readers. */
export function Input({ label, onHero, className = '', ...props }: InputProps) {
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      placeholderTextColor={palette[onHero ? 'hero-muted' : 'muted']}
      // On iOS this also colours the cursor, whose default blue is illegible on the header.
      selectionColor={onHero ? palette['hero-faint'] : undefined}
      cursorColor={palette[onHero ? 'white' : 'accent']}
      className={`min-h-11 min-w-0 font-inter text-[16px] outline-0 ${onHero ? 'text-white' : 'text-ink'} ${className}`}
      {...props}
    />
  );
}

export function FieldError({ text, ink = 'bad' }: { text: string | null | undefined; ink?: Ink }) {
  useAnnouncement(text);
  if (!text) return null;
  return (
    <View role="alert" className="flex-row items-center gap-1.5 px-1">
      <Icon name="alert-circle" size={15} ink={ink} />
      <Text variant="caption" ink={ink} className="shrink">
        {text}
      </Text>
    </View>
  );
}

export interface FieldProps extends Omit<InputProps, 'onHero'> {
  error?: string | null;
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A labelled box to type in, with its error beside it. */
export function Field({
  error,
  hint,
  leading,
  trailing,
  onFocus,
  onBlur,
  className = '',
  ...input
}: FieldProps) {
  const [focused, setFocused] = useState(false);
  const border = error ? 'border-bad' : focused ? 'border-accent' : 'border-line';
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text aria-hidden variant="label" ink="muted" className="px-1">
        {input.label}
      </Text>
      <View
        className={`min-h-12 flex-row items-center gap-2 rounded-field border bg-card pl-3.5 ${trailing ? 'pr-1' : 'pr-3.5'} ${border}`}
      >
        {leading}
        <Input
          textAlignVertical={input.multiline ? 'top' : 'center'}
          {...input}
          className={input.multiline ? 'h-28 flex-1 py-3' : 'flex-1'}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      <FieldError text={error} />
      {!error && !!hint && (
        <Text variant="caption" ink="muted" className="px-1">
          {hint}
        </Text>
      )}
    </View>
  );
}

interface SearchProps extends InputProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchProps) {
  const { t } = useTranslation();
  const { label, onHero, value, onChangeText } = props;
  return (
    <View
      className={`flex-row items-center gap-2.5 rounded-field pl-3.5 ${onHero ? 'bg-hero-tile' : 'bg-inset'}`}
    >
      <Icon name="search-outline" size={18} ink={onHero ? 'hero-muted' : 'muted'} />
      <Input
        placeholder={label}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        className="flex-1"
        {...props}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clear')}
          variant={onHero ? 'heroPlain' : 'plain'}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
