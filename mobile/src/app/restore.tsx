export { RestoreScreen as default } from '@/components/data/restore-screen';
