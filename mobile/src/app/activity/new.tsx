export { NewActivityScreen as default } from '@/components/activities/new-activity-screen';
