export { EditActivityScreen as default } from '@/components/activities/edit-activity-screen';
