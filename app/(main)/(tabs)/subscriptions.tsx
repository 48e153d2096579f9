import { useTranslation } from 'react-i18next';
import { Hero } from '@/components/ui/Hero';
import { Screen } from '@/components/ui/Screen';

export default function Tab() {
  const { t } = useTranslation();
  return (
    <Screen>
      <Hero nav="none" title={t('common.tabs.subscriptions')} />
    </Screen>
  );
}
