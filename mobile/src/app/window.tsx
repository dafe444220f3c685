export { WindowLinkScreen as default } from '@/components/window/window-link-screen';
