import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openStatement } from '@/components/common/routes';
import { usePeople } from '@/components/common/usePeople';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { balanceTone } from '@/components/ui/tones';
import { Touch } from '@/components/ui/Touch';
import { useFormat } from '@/components/ui/useFormat';
import type { Participant } from '@/core/model/group';
import { isExternal, netOf } from '@/core/people/roster';
import type { Ledger } from '@/lib/sync/ledger';

/** The longest formatted amount that leaves enough width for the bar on a 360 pt screen. */
const MAX_AMOUNT_LENGTH_WITH_BAR = 11;

interface Props {
  ledger: Ledger;
  person: Participant;
  /** The largest absolute net in the group. It sets the bar's scale and the amount column's width. */
  maxNetMinor: number;
}

export function NetRow({ ledger, person, maxNetMinor }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const people = usePeople(ledger);
  const { group } = ledger;
  const net = netOf(group, person.id);
  const widestAmount = format.signed(maxNetMinor, group.currency);
  const hasBar = maxNetMinor > 0 && widestAmount.length <= MAX_AMOUNT_LENGTH_WITH_BAR;

  return (
    <Touch
      accessibilityHint={t('balances.statementHint')}
      onPress={() => openStatement(group.id, person.id)}
      className="min-h-14 flex-row items-center gap-3 px-3.5 py-2.5"
    >
      <Avatar person={person} />
      <View className="shrink grow basis-24">
        <Text variant="row" numberOfLines={2}>
          {people.label(person.id)}
        </Text>
        {(isExternal(person) || !person.active) && (
          <Text variant="caption" ink="muted" numberOfLines={2}>
            {t(person.active ? 'common.noAccount' : 'common.inactive')}
          </Text>
        )}
      </View>
      {hasBar && <NetBar fraction={net / maxNetMinor} />}
      <View className="items-end">
        <Text testID={`net-${people.name(person.id)}`} variant="strong" ink={balanceTone(net)} numeric>
          {format.signed(net, group.currency)}
        </Text>
        {/* Zero-height spacer: gives every row the same column width, so the bars share one axis. */}
        <Text aria-hidden variant="strong" numeric className="h-0 overflow-hidden opacity-0">
          {widestAmount.replace(/\d/g, '8')}
        </Text>
      </View>
    </Touch>
  );
}

/** A bar from the centre axis. `fraction` runs from −1 (the left edge) to 1 (the right edge). */
function NetBar({ fraction }: { fraction: number }) {
  return (
    <View aria-hidden className="h-5 max-w-28 grow-[9] basis-0 items-center justify-center overflow-hidden">
      <View className="h-full w-px bg-line" />
      {fraction !== 0 && (
        <View
          className={`absolute h-2 min-w-2 rounded-full ${fraction > 0 ? 'left-1/2 bg-good' : 'right-1/2 bg-bad'}`}
          style={{ width: `${50 * Math.abs(fraction)}%` }}
        />
      )}
    </View>
  );
}
