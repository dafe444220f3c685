import * as z from 'zod';

import { createResolver } from '@/lib/forms/schema-resolver';

const resolveValues = createResolver(
  z.object({
    name: z.string().trim().min(2, 'Too short').regex(/^\w+$/, 'Not a word'),
    items: z.array(z.object({ text: z.string().min(1, 'Empty item') })).min(1, 'No items'),
  }),
);
const options = { fields: {}, shouldUseNativeValidation: false };

test('returns the parsed values of a valid form', async () => {
  const result = await resolveValues({ name: ' Kite ', items: [{ text: 'Pump' }] }, null, options);

  expect(result).toEqual({ values: { name: 'Kite', items: [{ text: 'Pump' }] }, errors: {} });
});

test('reports the first issue of each field', async () => {
  const { errors } = await resolveValues({ name: '', items: [] }, null, options);

  expect(errors).toMatchObject({ name: { message: 'Too short' }, items: { message: 'No items' } });
});

test('nests the error of a field in an array', async () => {
  const { errors } = await resolveValues({ name: 'Kite', items: [{ text: '' }] }, null, options);

  expect(errors).toMatchObject({ items: [{ text: { message: 'Empty item' } }] });
});
