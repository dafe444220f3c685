import { spreadLabels } from '@/components/charts/chart-scale';

test.each([
  ['leaves labels that fit', [50, 150], [50, 150]],
  ['keeps labels inside the plot', [0, 200], [20, 180]],
  ['separates labels that overlap', [100, 110], [100, 140]],
  ['separates labels at the right edge', [190, 200], [140, 180]],
])('spreadLabels %s', (_, xs, expectedXs) => {
  expect(spreadLabels(xs, 40, { left: 0, right: 200 })).toEqual(expectedXs);
});
