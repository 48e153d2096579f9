import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ServiceTile } from '@/components/common/ServiceTile';
import { Card } from '@/components/ui/Card';
import { SearchField } from '@/components/ui/Field';
import { Hero } from '@/components/ui/Hero';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Body, Screen } from '@/components/ui/Screen';
import { searchServices } from '@/core/subscriptions/catalogue';
import { ServiceCatalogue } from './ServiceCatalogue';

/** The first step of adding a subscription. `onSelect` receives a catalogue name, the typed text, or ''. */
export function ServiceStep({ onSelect }: { onSelect(name: string): void }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const typedName = query.trim();
  const renderResult = (name: string, title: string) => (
    <Row
      key={title}
      chevron
      leading={<ServiceTile name={name} />}
      title={title}
      onPress={() => onSelect(name)}
    />
  );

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
        {typedName === '' ? (
          <>
            <Card>
              <Row
                chevron
                leading={<IconTile name="create-outline" />}
                title={t('subscriptions.catalogue.custom')}
                subtitle={t('subscriptions.catalogue.customHint')}
                onPress={() => onSelect('')}
              />
            </Card>
            <ServiceCatalogue onSelect={onSelect} />
          </>
        ) : (
          <Card divided>
            {searchServices(typedName).map(({ name }) => renderResult(name, name))}
            {renderResult(typedName, t('subscriptions.catalogue.useName', { name: typedName }))}
          </Card>
        )}
      </Body>
    </Screen>
  );
}
