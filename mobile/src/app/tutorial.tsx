export { TutorialReplayScreen as default } from '@/components/tutorial/tutorial-replay-screen';
