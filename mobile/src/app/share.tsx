export { ShareLinkScreen as default } from '@/components/window/share-link-screen';
