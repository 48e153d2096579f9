import { CategoryTile } from '@/components/common/category';
import { ServiceTile } from '@/components/common/ServiceTile';
import { IconTile } from '@/components/ui/Icon';
import type { Expense } from '@/core/model/expense';

export function ExpenseTile({ expense, size }: { expense: Expense; size?: number }) {
  if (expense.refund) return <IconTile name="arrow-undo-outline" tone="good" size={size} />;
  if (expense.subscriptionId) return <ServiceTile name={expense.title} size={size} />;
  return <CategoryTile category={expense.category} size={size} />;
}
