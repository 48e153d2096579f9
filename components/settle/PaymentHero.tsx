import type { ComponentProps } from 'react';
import { AmountInput } from '@/components/ui/AmountInput';
import { Hero } from '@/components/ui/Hero';
import { Text } from '@/components/ui/Text';
import type { Group } from '@/core/model/group';

interface Props extends Omit<ComponentProps<typeof AmountInput>, 'currency'> {
  title: string;
  group: Group;
}

/** The header of a payment form, with its amount field. */
export function PaymentHero({ title, group, ...amountProps }: Props) {
  return (
    <Hero nav="close" title={title}>
      <AmountInput currency={group.currency} selectTextOnFocus returnKeyType="done" {...amountProps} />
      <Text variant="caption" ink="hero-muted" numberOfLines={1} className="-mt-2 text-center">
        {group.name}
      </Text>
    </Hero>
  );
}
