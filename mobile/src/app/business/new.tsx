export { AddBusinessScreen as default } from '@/components/businesses/add-business-screen';
