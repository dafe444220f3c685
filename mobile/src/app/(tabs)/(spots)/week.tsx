export { WeekScreen as default } from '@/components/week/week-screen';
