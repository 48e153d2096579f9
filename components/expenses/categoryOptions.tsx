import type { TFunction } from 'i18next';
import { CategoryTile } from '@/components/common/category';
import type { Option } from '@/components/ui/OptionSheet';
import { CATEGORIES, type Category } from '@/core/model/expense';

export const getCategoryOptions = (t: TFunction): Option<Category>[] =>
  CATEGORIES.map((category) => ({
    id: category,
    title: t(`common.category.${category}`),
    leading: <CategoryTile category={category} />,
  }));
