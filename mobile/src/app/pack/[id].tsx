export { ChecklistScreen as default } from '@/components/checklists/checklist-screen';
