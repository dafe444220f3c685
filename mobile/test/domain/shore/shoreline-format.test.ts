import fc from 'fast-check';

import { shoreSchema } from '@/domain/shore/shore';

import { createShorelineReader, findShore } from '../../helpers/shore';

const KERHILLIO = { lat: 47.609, lon: -3.166 };

test.each([78.22, 72, -56.01, -90, NaN])('latitude %d is unreadable, not inland', async (lat) => {
  await expect(findShore({ lat, lon: 15.6 })).rejects.toThrow('covers latitudes -56 to 72');
});

test('a truncated asset is unreadable', async () => {
  const readBytes = createShorelineReader();
  const readTruncatedBytes = (offset: number, length: number) =>
    readBytes(offset, Math.min(length, 100));
  await expect(findShore(KERHILLIO, readTruncatedBytes)).rejects.toThrow('truncated');
});

test('a zeroed asset is unreadable', async () => {
  const readZeros = async (_: number, length: number) => new Uint8Array(length);
  await expect(findShore(KERHILLIO, readZeros)).rejects.toThrow('truncated');
});

test('an analysis reads a small part of the asset', async () => {
  const readBytes = jest.fn(createShorelineReader());
  await findShore(KERHILLIO, readBytes);
  expect(readBytes.mock.calls.reduce((sum, [, length]) => sum + length, 0)).toBeLessThan(50_000);
});

test('every position on an intricate coast has a shore that the cache accepts', async () => {
  const position = fc.record({
    lat: fc.integer({ min: 59_000, max: 61_000 }).map((value) => value / 1000),
    lon: fc.integer({ min: 4800, max: 6000 }).map((value) => value / 1000),
  });
  await fc.assert(
    fc.asyncProperty(position, async (value) => {
      expect(shoreSchema.safeParse(await findShore(value)).error).toBeUndefined();
    }),
    { seed: 11, numRuns: 60 },
  );
});
