import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Hero } from '@/components/ui/Hero';
import { Screen } from '@/components/ui/Screen';
import { DeletionConfirmation } from './DeletionConfirmation';
import { DeletionReview } from './DeletionReview';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const [isReviewed, setIsReviewed] = useState(false);
  return (
    <Screen>
      <Hero nav="close" title={t('settings.deleteAccount')} />
      {isReviewed ? <DeletionConfirmation /> : <DeletionReview onContinue={() => setIsReviewed(true)} />}
    </Screen>
  );
}
