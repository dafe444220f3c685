export { DisclaimerScreen as default } from '@/components/more/disclaimer-screen';
