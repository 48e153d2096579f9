import { buildCategoryHistory, suggestCategory } from '@/core/expenses/suggestCategory';
import { CATEGORIES, type Category } from '@/core/model/expense';

/** Category names of other apps that the title keywords miss or would misclassify. */
const SOURCE_CATEGORY_NAMES: Partial<Record<Category, string>> = {
  food: 'Dining out, Liquor, Alcolici, Alcool, Alimentos, Licor, Lebensmittel',
  rent: 'Miete, Hypothek',
  utilities: 'Trash, Cleaning, TV/Phone/Internet, Utenze, Pulizie, Limpieza, Strom, Wasser, Heizung',
  transport: 'Transportation, Bicycle, Plane, Gas/Fuel, Transports, Carburante, Flugzeug, Parken',
  shopping: 'Clothing, Electronics, Furniture, Gifts, Household supplies, Kleidung, Geschenke',
  entertainment:
    'Entertainment, Games, Movies, Music, Sports, Intrattenimento, Divertissement, Entretenimiento',
};

const SOURCE_CATEGORIES = buildCategoryHistory(
  CATEGORIES.flatMap(
    (category) => SOURCE_CATEGORY_NAMES[category]?.split(', ').map((title) => ({ title, category })) ?? [],
  ),
);
const EMPTY_HISTORY = buildCategoryHistory([]);

/** Maps another app's `categoryName` to a category. For a generic or unknown name, `title` decides. */
export function mapCategory(categoryName: string, title: string): Category {
  const category = suggestCategory(categoryName, SOURCE_CATEGORIES);
  return category === 'other' ? suggestCategory(title, EMPTY_HISTORY) : category;
}
