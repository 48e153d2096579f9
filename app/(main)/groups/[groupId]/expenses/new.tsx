import { groupRoute } from '@/components/common/groupRoute';
import { NewExpenseScreen } from '@/components/expenses/form/NewExpenseScreen';

export default groupRoute(NewExpenseScreen);
