export { AddGearScreen as default } from '@/components/gear/add-gear-screen';
