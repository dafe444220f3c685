export { EditChecklistScreen as default } from '@/components/checklists/edit-checklist-screen';
