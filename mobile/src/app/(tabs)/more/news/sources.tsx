export { SourcesScreen as default } from '@/components/news/sources-screen';
