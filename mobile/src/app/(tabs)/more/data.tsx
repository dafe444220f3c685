export { DataScreen as default } from '@/components/data/data-screen';
