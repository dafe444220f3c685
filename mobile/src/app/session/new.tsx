export { NewSessionScreen as default } from '@/components/session-form/new-session-screen';
