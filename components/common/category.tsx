import { IconTile, type IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/tones';
import type { Category } from '@/core/model/expense';

export const CATEGORY_LOOK: Record<Category, { name: IconName; tone: Tone }> = {
  food: { name: 'restaurant-outline', tone: 'coral' },
  rent: { name: 'home-outline', tone: 'accent' },
  utilities: { name: 'flash-outline', tone: 'warn' },
  transport: { name: 'car-outline', tone: 'blue' },
  shopping: { name: 'bag-handle-outline', tone: 'olive' },
  entertainment: { name: 'film-outline', tone: 'bad' },
  subscription: { name: 'repeat-outline', tone: 'good' },
  other: { name: 'pricetag-outline', tone: 'muted' },
};

export function CategoryTile({ category, size }: { category: Category; size?: number }) {
  return <IconTile {...CATEGORY_LOOK[category]} size={size} />;
}
