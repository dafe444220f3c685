export { AddSessionScreen as default } from '@/components/session-form/add-session-screen';
