import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { PagedCard } from '@/components/ui/PagedCard';
import type { Colour } from '@/components/ui/palette';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { MemberTotal } from '@/core/analytics/members';
import { useTotalFormatter, type TotalFormatter } from '../useTotalFormatter';
import { HorizontalBar } from './bars';
import { LegendDot } from './LegendDot';
import type { ChartProps } from './types';

const PAID_COLOUR: Colour = 'fill';
const SHARE_COLOUR: Colour = 'chart-utilities';

interface Props extends ChartProps {
  /** Names the group of each person without an account, because their names can repeat across groups. */
  hasManyGroups?: boolean;
}

export function MemberChart({ report: { members, currency }, isComplete, hasManyGroups }: Props) {
  const { t } = useTranslation();
  const formatTotal = useTotalFormatter(currency, isComplete);
  const maxMinor = Math.max(...members.flatMap(({ paidMinor, shareMinor }) => [paidMinor, shareMinor]));
  return (
    <Section title={t('analytics.members.title')}>
      <PagedCard
        items={members}
        renderItem={(member) => (
          <MemberRow
            key={member.key}
            member={member}
            maxMinor={maxMinor}
            isGroupShown={hasManyGroups && member.person.userId === null}
            formatTotal={formatTotal}
          />
        )}
      />
    </Section>
  );
}

interface MemberRowProps {
  member: MemberTotal;
  maxMinor: number;
  isGroupShown?: boolean;
  formatTotal: TotalFormatter;
}

function MemberRow({ member, maxMinor, isGroupShown, formatTotal }: MemberRowProps) {
  const { t } = useTranslation();
  const { person, paidMinor, shareMinor } = member;
  const personName = person.former ? t('common.formerMember') : person.name;
  const name = member.isMe ? t('common.you') : personName;
  const details = [
    !member.isActive && !person.former && t('common.inactive'),
    isGroupShown && member.groupName,
  ].filter(Boolean);
  const paid = formatTotal(paidMinor);
  const share = formatTotal(shareMinor);

  return (
    <View
      accessible
      role="img"
      aria-label={t('analytics.members.summary', { name: [name, ...details].join(', '), paid, share })}
      className="flex-row gap-3 px-3.5 py-3"
    >
      <Avatar person={person} />
      <View className="flex-1 gap-1">
        <Text variant="row" numberOfLines={2}>
          {name}
          {details.length > 0 && <Text variant="caption" ink="muted">{` · ${details.join(' · ')}`}</Text>}
        </Text>
        <HorizontalBar value={paidMinor} maxValue={maxMinor} colour={PAID_COLOUR} />
        <HorizontalBar value={shareMinor} maxValue={maxMinor} colour={SHARE_COLOUR} />
        <View className="flex-row flex-wrap justify-between gap-x-3 pt-0.5">
          <SeriesAmount colour={PAID_COLOUR} label={t('analytics.members.paid')} amount={paid} />
          <SeriesAmount colour={SHARE_COLOUR} label={t('analytics.members.share')} amount={share} />
        </View>
      </View>
    </View>
  );
}

function SeriesAmount({ colour, label, amount }: { colour: Colour; label: string; amount: string }) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <LegendDot colour={colour} />
      <Text variant="caption" ink="muted">
        {label}
      </Text>
      <Text variant="label" numeric className="shrink">
        {amount}
      </Text>
    </View>
  );
}
