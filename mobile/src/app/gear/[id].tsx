export { EditGearScreen as default } from '@/components/gear/edit-gear-screen';
