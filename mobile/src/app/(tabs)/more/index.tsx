export { MoreScreen as default } from '@/components/more/more-screen';
