export { KeyScreen as default } from '@/components/assistant/key-screen';
