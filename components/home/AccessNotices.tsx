import { useTranslation } from 'react-i18next';
import { useOutcome } from '@/components/common/useOutcome';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useFormat } from '@/components/ui/useFormat';
import { getBalanceStatus } from '@/core/groups/positions';
import { useAccessNotices } from '@/lib/groups/useAccessNotices';

/** One dismissible message for each group that the user lost access to, with their last balance there. */
export function AccessNotices() {
  const { t } = useTranslation();
  const format = useFormat();
  const checkOutcome = useOutcome();
  const { notices, queueDismissal } = useAccessNotices();

  return notices.map(({ id, reason, groupName, netMinor, currency }) => (
    <Notice
      key={id}
      tone={netMinor === 0 ? 'blue' : 'warn'}
      icon="exit-outline"
      title={t(`home.notice.${reason}`, { group: groupName })}
      text={t(`home.notice.${getBalanceStatus(netMinor)}`, {
        amount: format.money(Math.abs(netMinor), currency),
      })}
    >
      <Button
        small
        variant="outline"
        label={t('home.notice.dismiss')}
        onPress={() => queueDismissal(id).then(checkOutcome)}
      />
    </Notice>
  ));
}
