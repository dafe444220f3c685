export { SessionScreen as default } from '@/components/log/session-screen';
