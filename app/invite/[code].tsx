export { InviteLinkScreen as default } from '@/components/groups/InviteLinkScreen';
