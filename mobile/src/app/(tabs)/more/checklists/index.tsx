export { ChecklistsScreen as default } from '@/components/checklists/checklists-screen';
