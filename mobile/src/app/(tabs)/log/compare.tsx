export { CompareScreen as default } from '@/components/log/compare-screen';
