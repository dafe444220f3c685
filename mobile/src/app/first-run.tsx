export { FirstRunScreen as default } from '@/components/tutorial/first-run-screen';
