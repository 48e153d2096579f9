import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

export function ConflictNotice({ onRestore }: { onRestore(): void }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="bad"
      icon="sync-outline"
      title={t('refusals.conflict')}
      text={t('expenseForm.conflict.body')}
    >
      <Button small variant="outline" label={t('expenseForm.conflict.restore')} onPress={onRestore} />
    </Notice>
  );
}
