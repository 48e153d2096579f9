import { groupRoute } from '@/components/common/groupRoute';
import { GroupScreen } from '@/components/groups/GroupScreen';

export default groupRoute(GroupScreen);
