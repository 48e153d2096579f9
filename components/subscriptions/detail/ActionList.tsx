import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { ACTION_ICONS, type SubscriptionActions } from './useSubscriptionActions';

export function ActionList({ actions }: { actions: SubscriptionActions }) {
  const { t } = useTranslation();
  return (
    <Section title={t('subscriptions.detail.manage')}>
      <Card divided>
        {!actions.isOwner && (
          <Row
            leading={<IconTile name="key-outline" tone="muted" />}
            title={t('subscriptions.detail.managedBy', { name: actions.ownerName })}
            subtitle={t('subscriptions.detail.managedByHint')}
          />
        )}
        {actions.availableActions.map((action) => (
          <Row
            key={action}
            chevron
            leading={<IconTile name={ACTION_ICONS[action]} tone={action === 'delete' ? 'bad' : 'accent'} />}
            title={t(`subscriptions.actions.${action}.label`)}
            titleInk={action === 'delete' ? 'bad' : 'ink'}
            onPress={() => actions.requestAction(action)}
          />
        ))}
      </Card>
    </Section>
  );
}
