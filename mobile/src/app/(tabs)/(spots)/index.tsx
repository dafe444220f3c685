export { SpotsScreen as default } from '@/components/spots/spots-screen';
