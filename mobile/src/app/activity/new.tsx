export { AddActivityScreen as default } from '@/components/activities/add-activity-screen';
