import { groupRoute } from '@/components/common/groupRoute';
import { RecordPaymentScreen } from '@/components/settle/RecordPaymentScreen';

export default groupRoute(RecordPaymentScreen);
