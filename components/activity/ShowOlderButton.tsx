import { useTranslation } from 'react-i18next';
import { useOutcome } from '@/components/common/useOutcome';
import { Button } from '@/components/ui/Button';
import { fail } from '@/core/result';
import type { ActivityScope } from '@/lib/activity/queries';
import { useOffline, useSession } from '@/lib/session/hooks';

export function ShowOlderButton({ scopes }: { scopes: readonly ActivityScope[] }) {
  const { t } = useTranslation();
  const { activity } = useSession();
  const isOffline = useOffline();
  const checkOutcome = useOutcome();

  async function handlePress() {
    checkOutcome(isOffline ? fail({ code: 'offline' }) : await activity.loadOlderEntries(scopes));
  }

  return (
    <Button small variant="outline" className="mt-3" label={t('activity.showOlder')} onPress={handlePress} />
  );
}
