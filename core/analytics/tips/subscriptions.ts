import { groupBy, unique } from '@/core/collections';
import { daysBetween, type Day } from '@/core/days/day';
import type { Rate } from '@/core/model/subscription';
import { activePeople } from '@/core/people/roster';
import { equalShares, shareOf } from '@/core/split/shares';
import { findService, getServiceKey } from '@/core/subscriptions/catalogue';
import { getCycleShare, getCycleShares, getYearlyCost } from '@/core/subscriptions/costs';
import { getLatestPriceChange, getYearlyDifference } from '@/core/subscriptions/prices';
import type { Scope, SpendingLedger } from '../scope';
import type { DuplicateServiceTip, ExtraMemberTip, JoinedSubscription, PriceRiseTip } from './types';

const PRICE_RISE_MAX_AGE_DAYS = 365;
/** The usual seat limit of a family plan. */
const FAMILY_PLAN_SIZE = 6;

function listJoinedSubscriptions(ledgers: readonly SpendingLedger[]): JoinedSubscription[] {
  return ledgers.flatMap((ledger) =>
    ledger.subscriptions.flatMap((subscription) => {
      const shareMinor = getCycleShare(ledger.group, subscription, ledger.me.id);
      if (!subscription.active || shareMinor === undefined) return [];
      return {
        ledger,
        subscription,
        shareMinor,
        yearlyShareMinor: getYearlyCost(shareMinor, subscription.cycle),
      };
    }),
  );
}

/** Returns the services that the user pays for in `scope` and in another group, which may be outside it. */
export function findDuplicateServices(scope: Scope): DuplicateServiceTip[] {
  const subscriptions = listJoinedSubscriptions(scope.allLedgers).sort(
    (a, b) => b.yearlyShareMinor - a.yearlyShareMinor,
  );
  const services = groupBy(subscriptions, ({ subscription }) => getServiceKey(subscription.name));
  return [...services.values()].flatMap((matches) => {
    const subject = matches.find(({ ledger }) => scope.ledgers.includes(ledger));
    const groupCount = unique(matches.map(({ ledger }) => ledger)).length;
    if (!subject || groupCount < 2) return [];
    return {
      kind: 'duplicateService',
      id: `duplicateService-${subject.subscription.id}`,
      figureMinor: subject.yearlyShareMinor,
      subject,
      duplicates: matches.filter((match) => match !== subject),
      groupCount,
    };
  });
}

/** Returns the user's share of `rate` among the subscription's current participants. */
function getShareRate({ ledger, subscription }: JoinedSubscription, { amountMinor, cycle }: Rate): Rate {
  const shareMinor = getCycleShare(ledger.group, { ...subscription, amountMinor }, ledger.me.id);
  return { amountMinor: shareMinor ?? 0, cycle };
}

/** Returns the upcoming price rises and those of the last year, largest first. */
export function findPriceRises({ ledgers, basis }: Scope, today: Day): PriceRiseTip[] {
  const tips = listJoinedSubscriptions(ledgers).flatMap<PriceRiseTip>((subject) => {
    const change = getLatestPriceChange(subject.subscription);
    if (!change || daysBetween(change.latest.from, today) > PRICE_RISE_MAX_AGE_DAYS) return [];
    const yearlyIncreaseMinor = getYearlyDifference(change.previous, change.latest);
    if (yearlyIncreaseMinor <= 0) return [];
    const yearlyShareIncreaseMinor = getYearlyDifference(
      getShareRate(subject, change.previous),
      getShareRate(subject, change.latest),
    );
    return {
      kind: 'priceRise',
      id: `priceRise-${subject.subscription.id}`,
      figureMinor: basis === 'group' ? yearlyIncreaseMinor : yearlyShareIncreaseMinor,
      subject,
      change,
      yearlyIncreaseMinor,
      yearlyShareIncreaseMinor,
    };
  });
  return tips.filter(({ figureMinor }) => figureMinor > 0).sort((a, b) => b.figureMinor - a.figureMinor);
}

/** A catalogue service can take anyone up to a family plan's size. Any other bill needs a person of the group. */
function canAddMember({ ledger, subscription: { name, participantIds } }: JoinedSubscription): boolean {
  if (findService(name)) return participantIds.length < FAMILY_PLAN_SIZE;
  return activePeople(ledger.group).some(({ id }) => !participantIds.includes(id));
}

function buildExtraMemberTip(subject: JoinedSubscription): ExtraMemberTip {
  const { ledger, subscription, shareMinor } = subject;
  const participantIds = getCycleShares(ledger.group, subscription).map(({ participantId }) => participantId);
  const shares = equalShares(subscription.amountMinor, [...participantIds, 'extraMember']);
  const reducedShareMinor = shareOf({ shares }, ledger.me.id) ?? shareMinor;
  return {
    kind: 'extraMember',
    id: `extraMember-${subscription.id}`,
    figureMinor: getYearlyCost(shareMinor - reducedShareMinor, subscription.cycle),
    subject,
    reducedShareMinor,
  };
}

/** Returns the subscription, if any, on which one more participant would save the user the most. */
export const findExtraMemberSaving = ({ ledgers }: Scope): ExtraMemberTip[] =>
  listJoinedSubscriptions(ledgers)
    .filter(canAddMember)
    .map(buildExtraMemberTip)
    .filter(({ figureMinor }) => figureMinor > 0)
    .sort((a, b) => b.figureMinor - a.figureMinor)
    .slice(0, 1);
