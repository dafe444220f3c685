export { TabStack as default } from '@/components/shell/tab-stack';

export const unstable_settings = { anchor: 'index' };
