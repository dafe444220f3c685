export { EditBusinessScreen as default } from '@/components/businesses/edit-business-screen';
