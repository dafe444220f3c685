export { ActivitiesScreen as default } from '@/components/activities/activities-screen';
