import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GroupTile } from '@/components/common/GroupTile';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CurrencySheet } from '@/components/ui/CurrencySheet';
import { Field } from '@/components/ui/Field';
import { Hero } from '@/components/ui/Hero';
import { Icon, IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Body, Footer, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { IconSheet } from './IconSheet';
import type { GroupFieldsState } from './useGroupFields';

interface Props {
  title: string;
  submitLabel: string;
  groupId: string;
  state: GroupFieldsState;
  onSubmit(): Promise<void>;
  /** Rendered after the currency. */
  children: ReactNode;
}

type SheetName = 'icon' | 'currency';

/** The layout shared by the screens that create and edit a group. */
export function GroupForm({ title, submitLabel, groupId, state, onSubmit, children }: Props) {
  const { t } = useTranslation();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const { fields, nameError, isCurrencyFixed, updateFields } = state;
  const closeSheet = () => setSheetName(null);

  return (
    <Screen>
      <Hero nav="close" title={title} />
      <Body>
        <View className="flex-row items-start gap-3.5 pt-1">
          <Touch
            aria-label={t('groups.form.icon')}
            onPress={() => setSheetName('icon')}
            className="rounded-[23px] border border-line bg-card p-0.75"
          >
            <GroupTile group={{ id: groupId, icon: fields.icon }} size={64} />
            <View className="absolute -right-1 -bottom-1 size-6 items-center justify-center rounded-full bg-fill">
              <Icon name="pencil" size={12} ink="white" />
            </View>
          </Touch>
          <Field
            autoFocus={fields.name === ''}
            className="flex-1"
            returnKeyType="done"
            label={t('groups.form.name')}
            placeholder={t('groups.form.namePlaceholder')}
            error={nameError}
            value={fields.name}
            onChangeText={(name) => updateFields({ name })}
          />
        </View>
        <View className="gap-1.5 py-1">
          <Card>
            <Row
              leading={
                <IconTile
                  name={isCurrencyFixed ? 'lock-closed-outline' : 'cash-outline'}
                  tone={isCurrencyFixed ? 'muted' : 'good'}
                />
              }
              title={t('common.currency')}
              value={fields.currency}
              chevron={!isCurrencyFixed}
              onPress={isCurrencyFixed ? undefined : () => setSheetName('currency')}
            />
          </Card>
          <Text variant="caption" ink="muted" className="px-1">
            {isCurrencyFixed ? t('refusals.currencyFixed') : t('groups.form.currencyHint')}
          </Text>
        </View>
        {children}
      </Body>
      <Footer>
        <Button label={submitLabel} onPress={onSubmit} />
      </Footer>
      {sheetName === 'icon' && (
        <IconSheet selected={fields.icon} onSelect={(icon) => updateFields({ icon })} onClose={closeSheet} />
      )}
      {sheetName === 'currency' && (
        <CurrencySheet
          selected={fields.currency}
          onSelect={(currency) => updateFields({ currency })}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
