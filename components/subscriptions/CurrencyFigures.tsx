import { useState } from 'react';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { HeroFigures } from '@/components/ui/Hero';

interface Props {
  entries: readonly { currency: string; figures: readonly { label: string; value: string }[] }[];
}

/** Renders the header figures of one currency at a time. Amounts in different currencies are never added. */
export function CurrencyFigures({ entries }: Props) {
  const [selectedCurrency, setSelectedCurrency] = useState<string>();
  const selected = entries.find(({ currency }) => currency === selectedCurrency) ?? entries[0];
  if (!selected) return null;
  return (
    <>
      {entries.length > 1 && (
        <ChipRow>
          {entries.map(({ currency }) => (
            <Chip
              key={currency}
              onHero
              label={currency}
              selected={currency === selected.currency}
              onPress={() => setSelectedCurrency(currency)}
            />
          ))}
        </ChipRow>
      )}
      <HeroFigures figures={selected.figures} />
    </>
  );
}
