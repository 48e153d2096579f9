import { useTranslation } from 'react-i18next';
import { ServiceTile } from '@/components/common/ServiceTile';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { groupBy } from '@/core/collections';
import { SERVICES } from '@/core/subscriptions/catalogue';

const SERVICES_BY_CATEGORY = [...groupBy(SERVICES, ({ category }) => category)];

/** Renders every catalogue service, as one grid per category. */
export function ServiceCatalogue({ onSelect }: { onSelect(name: string): void }) {
  const { t } = useTranslation();
  return SERVICES_BY_CATEGORY.map(([category, services]) => (
    <Section key={category} title={t(`subscriptions.catalogue.${category}`)}>
      <Card className="flex-row flex-wrap p-1.5">
        {services.map(({ name }) => (
          <Touch key={name} onPress={() => onSelect(name)} className="w-1/3 items-center gap-1.5 px-0.5 py-2">
            <ServiceTile name={name} size={46} />
            <Text variant="small" maxFontSizeMultiplier={1.4} className="text-center">
              {name}
            </Text>
          </Touch>
        ))}
      </Card>
    </Section>
  ));
}
