import { groupRoute } from '@/components/common/groupRoute';
import { ReceiptsScreen } from '@/components/receipts/ReceiptsScreen';

export default groupRoute(ReceiptsScreen);
