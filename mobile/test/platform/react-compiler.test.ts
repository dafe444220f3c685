import { FormScreen } from '@/components/ui/form-screen';

test('Jest compiles src with the React Compiler, as the production build does', () => {
  expect(FormScreen.toString()).toContain('react.memo_cache_sentinel');
});
