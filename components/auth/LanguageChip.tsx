import { useState } from 'react';
import { LANGUAGE_NAMES, LanguageSheet } from '@/components/common/LanguageSheet';
import { Chip } from '@/components/ui/Chip';
import { usePreference, useRuntime } from '@/lib/app/hooks';

/** Sets the device's language before sign-in. A new account inherits it. */
export function LanguageChip() {
  const { preferences } = useRuntime();
  const locale = usePreference('locale');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip opens icon="globe-outline" label={LANGUAGE_NAMES[locale]} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <LanguageSheet
          selected={locale}
          onSelect={(selected) => preferences.setState({ locale: selected })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
