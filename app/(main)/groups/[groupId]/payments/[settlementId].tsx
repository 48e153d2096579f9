import { groupRoute } from '@/components/common/groupRoute';
import { PaymentScreen } from '@/components/settle/PaymentScreen';

export default groupRoute(PaymentScreen);
