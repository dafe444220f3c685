export { PlannerScreen as default } from '@/components/planner/planner-screen';
