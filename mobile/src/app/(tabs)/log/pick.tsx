export { SessionPickerScreen as default } from '@/components/log/session-picker-screen';
