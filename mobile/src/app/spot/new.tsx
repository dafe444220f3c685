export { AddSpotScreen as default } from '@/components/spot-form/add-spot-screen';
