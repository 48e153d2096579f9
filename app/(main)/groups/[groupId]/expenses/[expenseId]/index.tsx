import { groupRoute } from '@/components/common/groupRoute';
import { ExpenseScreen } from '@/components/expenses/detail/ExpenseScreen';

export default groupRoute(ExpenseScreen);
