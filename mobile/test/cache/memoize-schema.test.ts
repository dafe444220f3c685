import { z } from 'zod';

import { memoizeSchema } from '@/stores/memoize-schema';

function createListSchema() {
  const validateName = jest.fn((name: string) => name !== '');
  const schema = z.array(memoizeSchema(z.object({ name: z.string().refine(validateName) })));
  return { schema, validateName };
}

test('validates only the records that it has not parsed or returned', () => {
  const { schema, validateName } = createListSchema();
  const record = { name: 'Kite' };
  const parsedRecords = schema.parse([record]);
  schema.parse([record, ...parsedRecords, { name: 'Pump' }]);
  expect(validateName.mock.calls).toEqual([['Kite'], ['Pump']]);
});

test('reports the path of an invalid field each time', () => {
  const { schema } = createListSchema();
  const records = [{ name: 'Kite' }, { name: '' }];
  schema.safeParse(records);
  expect(schema.safeParse(records).error?.issues).toMatchObject([{ path: [1, 'name'] }]);
});

test.each([null, undefined, 'Kite'])('rejects %p as a record', (record) => {
  expect(createListSchema().schema.safeParse([record]).success).toBe(false);
});
