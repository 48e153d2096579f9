import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { MAX_STORE_NAME_LENGTH } from '@/core/wallet/card';
import { hasSuspectWhitespace } from '@/core/wallet/formats';
import { CardPreview } from './CardPreview';
import { ColourPicker, FormatPicker, SharingPicker } from './pickers';
import type { CardFormState } from './useCardForm';

export function CardFormFields({ form, onScanPress }: { form: CardFormState; onScanPress(): void }) {
  const { t } = useTranslation();
  const codeInput = useRef<TextInput>(null);
  const { fields, updateFields } = form;

  function handleRemoveSpacesPress() {
    form.typeCode(fields.code.replace(/\s/g, ''));
    form.finishTypingCode();
  }

  return (
    <>
      <CardPreview fields={fields} />
      <Field
        label={t('wallet.form.store')}
        placeholder={t('wallet.form.storePlaceholder')}
        value={fields.storeName}
        onChangeText={(storeName) => updateFields({ storeName })}
        error={form.storeNameError}
        maxLength={MAX_STORE_NAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => codeInput.current?.focus()}
      />
      {/* No maxLength: it would silently truncate a pasted code. */}
      <Field
        ref={codeInput}
        label={t('wallet.form.code')}
        placeholder={t('wallet.form.codePlaceholder')}
        value={fields.code}
        onChangeText={form.typeCode}
        onBlur={form.finishTypingCode}
        error={form.codeError}
        hint={form.codeHint}
        multiline={fields.code.includes('\n')}
        keyboardType={form.isNumericFormat ? 'number-pad' : 'numbers-and-punctuation'}
        autoCapitalize={fields.format === 'code39' ? 'characters' : 'none'}
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        trailing={
          <IconButton
            icon="scan-outline"
            variant="plain"
            label={t('wallet.scanCard')}
            onPress={onScanPress}
          />
        }
      />
      {hasSuspectWhitespace(fields) && (
        <Notice text={t('wallet.form.spaces')}>
          <Button
            small
            variant="outline"
            label={t('wallet.form.removeSpaces')}
            onPress={handleRemoveSpacesPress}
          />
        </Notice>
      )}
      <FormatPicker
        value={fields.format}
        isSuggested={form.isFormatSuggested}
        onChange={(format) => form.selectFormat({ format })}
      />
      <ColourPicker value={fields.colour} onChange={(colour) => updateFields({ colour })} />
      <SharingPicker
        value={fields.sharedGroupIds}
        onChange={(sharedGroupIds) => updateFields({ sharedGroupIds })}
      />
    </>
  );
}
