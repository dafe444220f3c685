export { BusinessesScreen as default } from '@/components/businesses/businesses-screen';
