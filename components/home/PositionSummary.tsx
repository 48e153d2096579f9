import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FittedAmount } from '@/components/ui/FittedAmount';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Donut } from '@/components/ui/Donut';
import { Text } from '@/components/ui/Text';
import type { Ink } from '@/components/ui/tones';
import { useFormat } from '@/components/ui/useFormat';
import { getPositions } from '@/core/groups/positions';
import { getMonthlyTotals } from '@/core/subscriptions/costs';
import type { Ledger } from '@/lib/sync/ledger';

const DONUT_SIZE = 148;

/** The user's totals across groups, one currency at a time. Currencies are never added together. */
export function PositionSummary({ ledgers }: { ledgers: readonly Ledger[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [selectedCurrency, setSelectedCurrency] = useState<string>();
  const positions = getPositions(ledgers);
  const position = positions.find(({ currency }) => currency === selectedCurrency) ?? positions[0];
  if (!position) return null;

  const { currency, owedMinor, owingMinor, netMinor } = position;
  const netAmount = format.signed(netMinor, currency);
  const savingMinor =
    getMonthlyTotals(ledgers).find((totals) => totals.currency === currency)?.savingMinor ?? 0;

  return (
    <View testID="position" className="gap-2 pb-4">
      <View className="flex-row items-center gap-6">
        <Donut
          size={DONUT_SIZE}
          track="hero-tile"
          slices={[
            { id: 'owed', value: owedMinor, colour: 'hero-good' },
            { id: 'owing', value: owingMinor, colour: 'hero-bad' },
          ]}
        >
          <Text variant="caption" ink="hero-muted" maxFontSizeMultiplier={1.3}>
            {t('home.overall')}
          </Text>
          <FittedAmount amount={netAmount} preferredSize={22} ink="white" className="text-center" />
        </Donut>
        <View className="flex-1 gap-1.5">
          <Figure label={t('home.owedToYou')} value={format.money(owedMinor, currency)} ink="hero-good" />
          <Figure label={t('home.youOwe')} value={format.money(owingMinor, currency)} ink="hero-bad" />
          {savingMinor > 0 && (
            <Figure
              label={t('home.saved')}
              value={t('home.perMonth', { amount: format.money(savingMinor, currency) })}
              ink="white"
            />
          )}
        </View>
      </View>
      {positions.length > 1 && (
        <ChipRow>
          {positions.map((option) => (
            <Chip
              key={option.currency}
              onHero
              label={format.signed(option.netMinor, option.currency)}
              selected={option === position}
              onPress={() => setSelectedCurrency(option.currency)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

function Figure({ label, value, ink }: { label: string; value: string; ink: Ink }) {
  return (
    <View accessible>
      <Text variant="caption" ink="hero-muted">
        {label}
      </Text>
      <FittedAmount amount={value} preferredSize={18} ink={ink} />
    </View>
  );
}
