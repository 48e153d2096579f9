import { groupRoute } from '@/components/common/groupRoute';
import { SettleScreen } from '@/components/settle/SettleScreen';

export default groupRoute(SettleScreen);
