export { EditSpotScreen as default } from '@/components/spot-form/edit-spot-screen';
