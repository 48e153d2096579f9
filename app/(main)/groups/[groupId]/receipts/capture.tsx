import { groupRoute } from '@/components/common/groupRoute';
import { CaptureScreen } from '@/components/receipts/CaptureScreen';

export default groupRoute(CaptureScreen);
