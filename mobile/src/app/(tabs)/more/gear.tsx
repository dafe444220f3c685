export { GearScreen as default } from '@/components/gear/gear-screen';
