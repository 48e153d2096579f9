import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { balanceTone, TINT } from '@/components/ui/tones';
import { useFormat } from '@/components/ui/useFormat';
import { POSTING_KINDS, type PostingKind, type Statement } from '@/core/statements/statement';

const KINDS_HIDDEN_AT_ZERO: readonly PostingKind[] = ['refundsReceived', 'refundShares'];

export function StatementSummary({ statement, currency }: { statement: Statement; currency: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { totals, netMinor } = statement;
  const kinds = POSTING_KINDS.filter((kind) => totals[kind] !== 0 || !KINDS_HIDDEN_AT_ZERO.includes(kind));
  const tone = balanceTone(netMinor);

  return (
    <Section title={t('balances.statement.summary')}>
      <Card>
        <View className="gap-2.5 p-3.5">
          {kinds.map((kind) => (
            <View key={kind} accessible className="flex-row items-center gap-3">
              <Text ink="muted" className="flex-1">
                {t(`balances.statement.totals.${kind}`)}
              </Text>
              <Text testID={`total-${kind}`} variant="row" numeric>
                {format.signed(totals[kind], currency)}
              </Text>
            </View>
          ))}
        </View>
        <View accessible className={`flex-row items-center gap-3 px-3.5 py-3 ${TINT[tone]}`}>
          <Text variant="strong" ink={tone} className="flex-1">
            {t('balances.statement.net')}
          </Text>
          <Text testID="total-net" variant="strong" ink={tone} numeric>
            {format.signed(netMinor, currency)}
          </Text>
        </View>
      </Card>
    </Section>
  );
}
