import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { usePlan, useSession } from '@/lib/session/hooks';

export function AttachButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const { isAvailable } = useSession().receipts;
  const { pro } = usePlan();
  return (
    <Touch
      aria-label={t('receipts.attach')}
      onPress={() => onPress()}
      className="min-h-12.5 flex-row items-center gap-2.5 rounded-button border border-dashed border-accent px-3.5 py-2"
    >
      <Icon name="camera-outline" size={22} ink="accent" />
      <Text variant="row" ink="accent" className="flex-1">
        {t('receipts.attach')}
      </Text>
      {isAvailable && !pro && <Pill label={t('common.pro')} />}
    </Touch>
  );
}
