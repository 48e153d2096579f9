import { groupRoute } from '@/components/common/groupRoute';
import { EditExpenseScreen } from '@/components/expenses/form/EditExpenseScreen';

export default groupRoute(EditExpenseScreen);
