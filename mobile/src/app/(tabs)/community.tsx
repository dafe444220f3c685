export { CommunityScreen as default } from '@/components/community/community-screen';
