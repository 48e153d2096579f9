import { groupRoute } from '@/components/common/groupRoute';
import { EditGroupScreen } from '@/components/groups/EditGroupScreen';

export default groupRoute(EditGroupScreen);
