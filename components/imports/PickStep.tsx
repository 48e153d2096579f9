import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { Icon, IconTile } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Body, Footer } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { ImportError } from '@/core/imports/errors';

const SOURCES = [
  { id: 'splitwise', format: 'CSV', icon: 'grid-outline', tone: 'good' },
  { id: 'spliit', format: 'JSON', icon: 'code-slash-outline', tone: 'blue' },
  { id: 'quotino', format: 'CSV', icon: 'pie-chart-outline', tone: 'accent' },
] as const;

interface Props {
  error?: ImportError;
  onPickFile(): Promise<void>;
}

export function PickStep({ error, onPickFile }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Hero nav="close" title={t('imports.title')}>
        <Text ink="hero-muted">{t('imports.pick.intro')}</Text>
      </Hero>
      <Body>
        {error && (
          <Notice
            tone="bad"
            icon="alert-circle-outline"
            title={t('imports.errorTitle')}
            text={t(`imports.error.${error.code}`, { row: error.row, value: error.value })}
          />
        )}
        <Section title={t('imports.pick.sourcesTitle')}>
          <Card divided>
            {SOURCES.map(({ id, format, icon, tone }) => (
              <Row
                key={id}
                leading={<IconTile name={icon} tone={tone} />}
                title={t(`imports.source.${id}.name`)}
                marks={<Pill label={format} tone="muted" />}
                subtitle={t(`imports.source.${id}.hint`)}
              />
            ))}
          </Card>
        </Section>
        <View className="flex-row gap-2 px-1">
          <Icon name="lock-closed-outline" size={16} ink="muted" />
          <Text variant="caption" ink="muted" className="flex-1">
            {t('imports.pick.privacy')}
          </Text>
        </View>
      </Body>
      <Footer>
        <Button
          icon="document-outline"
          label={t(error ? 'imports.pick.another' : 'imports.pick.action')}
          onPress={onPickFile}
        />
      </Footer>
    </>
  );
}
