import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ServiceTile } from '@/components/common/ServiceTile';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { ServiceCatalogue } from './ServiceCatalogue';

interface Props {
  name: string;
  error: string | undefined;
  autoFocus: boolean;
  onChange(name: string): void;
}

export function NameField({ name, error, autoFocus, onChange }: Props) {
  const { t } = useTranslation();
  const [isCatalogueOpen, setCatalogueOpen] = useState(false);

  function handleServiceSelect(serviceName: string) {
    setCatalogueOpen(false);
    onChange(serviceName);
  }

  return (
    <>
      <Field
        label={t('subscriptions.form.name')}
        placeholder={t('subscriptions.catalogue.customHint')}
        autoCapitalize="words"
        autoFocus={autoFocus}
        returnKeyType="done"
        value={name}
        error={error}
        onChangeText={onChange}
        leading={<ServiceTile name={name} size={30} />}
        trailing={
          <IconButton
            icon="grid-outline"
            variant="plain"
            label={t('subscriptions.catalogue.title')}
            onPress={() => setCatalogueOpen(true)}
          />
        }
      />
      {isCatalogueOpen && (
        <Sheet title={t('subscriptions.catalogue.title')} onClose={() => setCatalogueOpen(false)}>
          <ServiceCatalogue onSelect={handleServiceSelect} />
        </Sheet>
      )}
    </>
  );
}
