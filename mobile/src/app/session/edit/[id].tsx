export { EditSessionScreen as default } from '@/components/session-form/edit-session-screen';
