import { groupRoute } from '@/components/common/groupRoute';
import { GroupSettingsScreen } from '@/components/groups/GroupSettingsScreen';

export default groupRoute(GroupSettingsScreen);
