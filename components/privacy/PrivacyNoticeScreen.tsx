import { useTranslation } from 'react-i18next';
import { useCopyText } from '@/components/common/useCopyText';
import { Card } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Body, Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/components/ui/useFormat';
import { useServices } from '@/lib/app/hooks';
import { TopicRow } from './TopicRow';

/** Update this day with every change to the texts under `privacy.notice`. */
const REVISION_DAY = '2027-01-08';

const SECTIONS = [
  {
    name: 'stored',
    topics: [
      { name: 'account', icon: 'person-outline', tone: 'accent' },
      { name: 'groups', icon: 'people-outline', tone: 'blue' },
      { name: 'payouts', icon: 'wallet-outline', tone: 'good' },
      { name: 'cards', icon: 'barcode-outline', tone: 'coral' },
      { name: 'receipts', icon: 'receipt-outline', tone: 'olive' },
      { name: 'plan', icon: 'sparkles-outline', tone: 'warn' },
      { name: 'support', icon: 'chatbubble-ellipses-outline', tone: 'coral' },
      { name: 'technical', icon: 'construct-outline', tone: 'muted' },
    ],
  },
  {
    name: 'protection',
    topics: [
      { name: 'encryption', icon: 'lock-closed-outline', tone: 'good' },
      { name: 'permissions', icon: 'phone-portrait-outline', tone: 'accent' },
    ],
  },
  {
    name: 'recipients',
    topics: [
      { name: 'hosting', icon: 'cloud-outline', tone: 'blue' },
      { name: 'scanner', icon: 'scan-outline', tone: 'olive' },
      { name: 'platforms', icon: 'storefront-outline', tone: 'warn' },
    ],
  },
  {
    name: 'rights',
    topics: [
      { name: 'purpose', icon: 'document-text-outline', tone: 'accent' },
      { name: 'retention', icon: 'time-outline', tone: 'coral' },
      { name: 'control', icon: 'hand-left-outline', tone: 'good' },
    ],
  },
] as const;

export function PrivacyNoticeScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Screen>
      <Hero title={t('auth.privacy.link')}>
        <Text ink="hero-muted">{t('auth.privacy.summary')}</Text>
      </Hero>
      <Body>
        {SECTIONS.map((section) => (
          <Section key={section.name} title={t(`privacy.notice.sections.${section.name}`)}>
            <Card divided>
              {section.topics.map(({ name, icon, tone }) => (
                <TopicRow
                  key={name}
                  icon={icon}
                  tone={tone}
                  title={t(`privacy.notice.${name}.title`)}
                  body={t(`privacy.notice.${name}.body`)}
                />
              ))}
            </Card>
          </Section>
        ))}
        <OperatorSection />
        <Text variant="caption" ink="muted" className="pt-1 text-center">
          {t('privacy.notice.revised', { day: format.day(REVISION_DAY, 'medium') })}
        </Text>
      </Body>
    </Screen>
  );
}

function OperatorSection() {
  const { t } = useTranslation();
  const { operator, openUrl } = useServices();
  const copyText = useCopyText();

  async function handleEmailPress() {
    try {
      await openUrl(`mailto:${operator.email}`);
    } catch {
      // `openUrl` rejects on a phone without a mail app.
      await copyText(operator.email);
    }
  }

  return (
    <Section title={t('privacy.notice.sections.operator')}>
      <Card divided>
        <TopicRow icon="business-outline" tone="muted" title={operator.name} body={operator.address} />
        <Row
          leading={<IconTile name="mail-outline" />}
          title={t('privacy.notice.contact')}
          subtitle={operator.email}
          chevron
          onPress={handleEmailPress}
        />
      </Card>
    </Section>
  );
}
