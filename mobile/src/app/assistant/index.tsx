export { AssistantScreen as default } from '@/components/assistant/assistant-screen';
