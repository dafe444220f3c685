export { AddChecklistScreen as default } from '@/components/checklists/add-checklist-screen';
