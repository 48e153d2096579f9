import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Tick } from '@/components/ui/Toggle';
import { balanceTone } from '@/components/ui/tones';
import { useFormat } from '@/components/ui/useFormat';
import type { ImportGroup } from '@/core/imports/types';
import type { ImportFile } from './useImportFile';

function PersonBalances({ groups, personIndex }: { groups: readonly ImportGroup[]; personIndex: number }) {
  const format = useFormat();
  return (
    <View className="max-w-[45%] items-end">
      {groups.map(({ currency, people }) => {
        const net = people[personIndex]?.net ?? 0;
        return (
          <Text key={currency} variant="strong" ink={balanceTone(net)} numeric className="text-right">
            {format.signed(net, currency)}
          </Text>
        );
      })}
    </View>
  );
}

interface Props {
  summary: ImportFile['summary'];
  groups: readonly ImportGroup[];
  selfIndex: number | null;
  onSelect(index: number): void;
}

/** Each person's balance in `groups`. Memoised, so that typing the group's name does not render 200 rows. */
export const PeopleSection = memo(function PeopleSection({ summary, groups, selfIndex, onSelect }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('imports.preview.selfTitle')}>
        <Card divided role="radiogroup">
          {summary.people.map(({ name }, index) => (
            <ChoiceRow
              key={name}
              leading={<Avatar person={{ id: name, name, userId: index === selfIndex ? undefined : null }} />}
              title={name}
              isChecked={index === selfIndex}
              trailing={
                <>
                  <PersonBalances groups={groups} personIndex={index} />
                  <Tick checked={index === selfIndex} />
                </>
              }
              onPress={() => onSelect(index)}
            />
          ))}
        </Card>
        <Text variant="caption" ink="muted" className="px-1 pt-1.5">
          {t('imports.preview.selfHint')}
        </Text>
      </Section>
      {summary.source === 'spliit' ? (
        <Notice tone="blue" text={t('imports.preview.noTotals')} />
      ) : (
        <Notice tone="good" icon="checkmark-circle-outline" text={t('imports.preview.totalsMatch')} />
      )}
    </>
  );
});
