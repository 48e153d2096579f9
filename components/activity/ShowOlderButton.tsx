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
  const reportOutcome = useOutcome();

  async function handlePress() {
    reportOutcome(isOffline ? fail({ code: 'offline' }) : await activity.loadOlder(scopes));
  }

  return (
    <Button small variant="outline" className="mt-3" label={t('activity.showOlder')} onPress={handlePress} />
  );
}
