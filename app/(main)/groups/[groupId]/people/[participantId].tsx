import { groupRoute } from '@/components/common/groupRoute';
import { StatementScreen } from '@/components/balances/StatementScreen';

export default groupRoute(StatementScreen);
