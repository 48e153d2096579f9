import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '@/components/ui/announcements';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Body, Footer } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tones';
import { useFormat } from '@/components/ui/useFormat';
import type { Gate } from '@/core/plans/plan';
import type { StorePlan } from '@/lib/billing/billing';
import type { Checkout, CheckoutError } from '@/lib/billing/checkout';
import { getSavingPercent } from '@/lib/billing/pricing';
import { useOffline } from '@/lib/session/hooks';
import { APP_STORE } from './appStore';
import { Comparison } from './Comparison';
import { PlanOptions } from './PlanOptions';
import { useCheckoutAction } from './useCheckoutAction';
import { useStorePlans } from './useStorePlans';

const ERROR_TONES: Record<CheckoutError['kind'], Tone> = {
  cancelled: 'blue',
  nothingToRestore: 'blue',
  unconfirmed: 'warn',
  storeFailed: 'bad',
  refused: 'bad',
};

function ErrorNotice({ error }: { error: CheckoutError }) {
  const { t } = useTranslation();
  const text = error.kind === 'refused' ? t(`refusals.${error.code}`) : t(`paywall.errors.${error.kind}`);
  const tone = ERROR_TONES[error.kind];
  // `Notice` announces only the `bad` tone itself.
  useAnnouncement(tone === 'bad' ? null : text);
  return <Notice tone={tone} text={text} />;
}

/** Returns the plan with `selectedId`. The default is the plan that has a saving, or else the first. */
function getSelectedPlan(plans: readonly StorePlan[], selectedId: string | undefined): StorePlan | undefined {
  return (
    plans.find(({ id }) => id === selectedId) ??
    plans.find((plan) => getSavingPercent(plan, plans) > 0) ??
    plans[0]
  );
}

/** The Paywall's body and footer for an account that can buy Pro. */
export function Offer({ checkout, gate }: { checkout: Checkout; gate: Gate | undefined }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isOffline = useOffline();
  const { plans, reloadPlans } = useStorePlans(checkout);
  const { pendingAction, error, runAction } = useCheckoutAction();
  const [selectedId, setSelectedId] = useState<string>();
  const plan = getSelectedPlan(plans ?? [], selectedId);
  const price = plan && format.money(plan.priceMinor, plan.currency);

  return (
    <>
      <Body>
        {/* The plans and renewal terms come first, so that a small screen shows them with the buy button. */}
        {!plans && <SkeletonRows count={2} />}
        {plans?.length === 0 && (
          <Notice icon="alert-circle-outline" text={t('paywall.pricesFailed')}>
            <Button small variant="outline" label={t('common.retry')} onPress={reloadPlans} />
          </Notice>
        )}
        {plans && plan && (
          <>
            <PlanOptions
              plans={plans}
              selectedId={plan.id}
              disabled={pendingAction !== null}
              onSelect={setSelectedId}
            />
            <Text variant="small" ink="muted" className="px-2 text-center">
              {t(`paywall.terms.${plan.period}`, { price, store: APP_STORE.name })}
            </Text>
          </>
        )}
        <Comparison gate={gate} />
        <Text variant="small" ink="muted" className="px-2 text-center">
          {t('paywall.dataStays')}
        </Text>
        <View className="-my-2 flex-row flex-wrap justify-center">
          <Button
            small
            variant="plain"
            label={t('paywall.restore')}
            disabled={isOffline || pendingAction === 'purchase'}
            onPress={() => runAction('restore', checkout.restorePurchase)}
          />
          <Button
            small
            variant="plain"
            label={t('paywall.privacy')}
            disabled={pendingAction !== null}
            onPress={() => router.navigate('/privacy')}
          />
        </View>
      </Body>
      <Footer>
        {isOffline && error?.kind !== 'unconfirmed' ? (
          <Notice icon="cloud-offline-outline" text={t('paywall.offline')} />
        ) : (
          error && <ErrorNotice error={error} />
        )}
        <Button
          label={plan ? t(`paywall.buy.${plan.period}`, { price }) : t('paywall.getPro')}
          disabled={!plan || isOffline || pendingAction === 'restore'}
          onPress={() => plan && runAction('purchase', () => checkout.purchasePlan(plan.id))}
        />
      </Footer>
    </>
  );
}
