export { ImportSpotsScreen as default } from '@/components/spot-import/import-spots-screen';
