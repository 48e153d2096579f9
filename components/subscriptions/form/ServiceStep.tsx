import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { SearchField } from '@/components/ui/Field';
import { Hero } from '@/components/ui/Hero';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Body, Screen } from '@/components/ui/Screen';
import { ServiceTile } from '../ServiceTile';
import { ServiceCatalogue } from './ServiceCatalogue';

/** The first step of adding a subscription. `onSelect` receives a catalogue name, the typed text, or ''. */
export function ServiceStep({ onSelect }: { onSelect(name: string): void }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const typedName = query.trim();
  return (
    <Screen>
      <Hero nav="close" title={t('subscriptions.add')}>
        <SearchField
          onHero
          label={t('subscriptions.catalogue.search')}
          autoCapitalize="words"
          value={query}
          onChangeText={setQuery}
        />
      </Hero>
      <Body>
        <Card>
          <Row
            chevron
            leading={typedName ? <ServiceTile name={typedName} /> : <IconTile name="create-outline" />}
            title={
              typedName
                ? t('subscriptions.catalogue.useName', { name: typedName })
                : t('subscriptions.catalogue.custom')
            }
            subtitle={typedName ? undefined : t('subscriptions.catalogue.customHint')}
            onPress={() => onSelect(typedName)}
          />
        </Card>
        <ServiceCatalogue query={query} onSelect={onSelect} />
      </Body>
    </Screen>
  );
}
