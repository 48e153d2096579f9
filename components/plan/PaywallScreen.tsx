import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { goBack } from '@/components/ui/navigation';
import { Notice } from '@/components/ui/Notice';
import { Body, Footer, Screen } from '@/components/ui/Screen';
import { GATES, type Gate } from '@/core/plans/plan';
import { usePlan, useSession } from '@/lib/session/hooks';
import { Comparison } from './Comparison';
import { ManageSubscriptionRow } from './ManageSubscriptionRow';
import { Offer } from './Offer';
import { PaywallHeader } from './PaywallHeader';

function PaywallContent({ gate }: { gate: Gate | undefined }) {
  const { t } = useTranslation();
  const { pro } = usePlan();
  const { checkout } = useSession().entitlement;
  if (!pro && checkout) return <Offer checkout={checkout} gate={gate} />;
  return (
    <>
      <Body>
        {pro ? (
          <Card>
            <ManageSubscriptionRow />
          </Card>
        ) : (
          <Notice tone="blue" title={t('paywall.unavailable.title')} text={t('paywall.unavailable.hint')} />
        )}
        <Comparison />
      </Body>
      <Footer>
        <Button label={t('common.continue')} onPress={goBack} />
      </Footer>
    </>
  );
}

/** The optional `gate` parameter names the limit or feature that opened the Paywall. */
export function PaywallScreen() {
  const params = useLocalSearchParams<{ gate?: string }>();
  const gate = GATES.find((name) => name === params.gate);
  // The form underneath may still have a focused field.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Screen>
      <View testID="paywall" className="flex-1">
        <PaywallHeader gate={gate} />
        <PaywallContent gate={gate} />
      </View>
    </Screen>
  );
}
