import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { Group } from '@/core/model/group';
import { formatIban } from '@/core/payouts/iban';
import { isSepaTransfer } from '@/core/payouts/sepaQr';
import { SepaQrSheet } from './SepaQrSheet';
import type { Handoff } from './useHandoff';

interface Props {
  group: Group;
  iban: string;
  holder: string;
  /** Null while the typed amount is invalid. */
  amountMinor: number | null;
  handoff: Handoff;
}

export function IbanPanel({ group, iban, holder, amountMinor, handoff }: Props) {
  const { t } = useTranslation();
  const [isQrOpen, setIsQrOpen] = useState(false);

  function openQrSheet() {
    // iOS cannot present the return prompt over this sheet.
    handoff.cancelReturnPrompt();
    setIsQrOpen(true);
  }

  return (
    <View className="mx-3.5 mb-3.5 gap-3 rounded-button bg-inset p-3">
      <View className="gap-0.5">
        <Text selectable variant="caption" ink="muted">
          {holder}
        </Text>
        <Text selectable variant="strong">
          {formatIban(iban)}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          small
          variant="outline"
          icon="copy-outline"
          label={t('settle.copyIban')}
          onPress={() => handoff.copyIban(iban, amountMinor)}
          className="grow"
        />
        {isSepaTransfer(iban, group.currency) && (
          <Button
            small
            variant="outline"
            icon="qr-code-outline"
            label={t('settle.qr.show')}
            disabled={amountMinor === null}
            onPress={openQrSheet}
            className="grow"
          />
        )}
      </View>
      {isQrOpen && amountMinor !== null && (
        <SepaQrSheet
          transfer={{ iban, holder, amountMinor, reference: `${t('common.appName')} - ${group.name}` }}
          onClose={() => setIsQrOpen(false)}
        />
      )}
    </View>
  );
}
