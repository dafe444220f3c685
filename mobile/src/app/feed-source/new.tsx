export { AddSourceScreen as default } from '@/components/news/add-source-screen';
