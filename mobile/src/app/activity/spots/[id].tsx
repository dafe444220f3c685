export { ActivitySpotsScreen as default } from '@/components/activities/activity-spots-screen';
