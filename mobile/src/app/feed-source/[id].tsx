export { EditSourceScreen as default } from '@/components/news/edit-source-screen';
