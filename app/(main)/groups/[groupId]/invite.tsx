import { groupRoute } from '@/components/common/groupRoute';
import { InviteScreen } from '@/components/groups/InviteScreen';

export default groupRoute(InviteScreen);
