import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonMenu } from '@/components/people/PersonMenu';
import { PersonRow } from '@/components/people/PersonRow';
import { CardSlice } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { List } from '@/components/ui/List';
import { Screen, useScrollProps } from '@/components/ui/Screen';
import { listedPeople } from '@/core/people/roster';
import type { Ledger } from '@/lib/sync/ledger';
import { SettingsFooter } from './SettingsFooter';
import { SettingsHeader } from './SettingsHeader';

export function GroupSettingsScreen({ ledger }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const scrollProps = useScrollProps();
  const [selectedPersonId, setSelectedPersonId] = useState<string | null>(null);
  const people = listedPeople(ledger.group);
  const selectedPerson = people.find(({ id }) => id === selectedPersonId);

  return (
    <Screen>
      <Hero title={t('groups.detail.settings')} />
      <List
        {...scrollProps}
        data={people}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={<SettingsHeader ledger={ledger} />}
        ListFooterComponent={<SettingsFooter ledger={ledger} />}
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === people.length - 1}>
            <PersonRow ledger={ledger} person={item} onPress={() => setSelectedPersonId(item.id)} />
          </CardSlice>
        )}
      />
      {selectedPerson && (
        <PersonMenu ledger={ledger} person={selectedPerson} onClose={() => setSelectedPersonId(null)} />
      )}
    </Screen>
  );
}
