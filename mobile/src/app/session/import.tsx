export { ImportTrackScreen as default } from '@/components/track-import/import-track-screen';
