import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { groupBy } from '@/core/collections';
import { searchServices } from '@/core/subscriptions/catalogue';
import { ServiceTile } from '../ServiceTile';

interface Props {
  query: string;
  onSelect(name: string): void;
}

/** Renders the catalogue services that match `query`, as one grid per category. */
export function ServiceCatalogue({ query, onSelect }: Props) {
  const { t } = useTranslation();
  return [...groupBy(searchServices(query), ({ category }) => category)].map(([category, services]) => (
    <Section key={category} title={t(`subscriptions.catalogue.${category}`)}>
      <Card className="flex-row flex-wrap p-1.5">
        {services.map(({ name }) => (
          <Touch key={name} onPress={() => onSelect(name)} className="w-1/4 items-center gap-1.5 px-0.5 py-2">
            <ServiceTile name={name} size={46} />
            <Text variant="small" maxFontSizeMultiplier={1.1} className="text-center">
              {name}
            </Text>
          </Touch>
        ))}
      </Card>
    </Section>
  ));
}
