import { buildSpot } from '../../test/helpers/builders';
import { openApp } from '../support/app-state';
import { expect, test } from '../support/fixtures';

test('dragging a handle changes only its end of the tide span', async ({ page }) => {
  const tideRule = { stage: 'high', minutesBefore: 120, minutesAfter: 120 } as const;
  await openApp(page, { url: '/spot/spot-1?section=tide', spots: [buildSpot({ tideRule })] });
  const endHandle = page.getByRole('slider', { name: 'End of the tide span' });
  await endHandle.hover();
  const { x, y, width, height } = (await endHandle.boundingBox())!;

  await page.mouse.down();
  // An hour is 25 points wide in this viewport.
  await page.mouse.move(x + width / 2 + 50, y + height / 2, { steps: 10 });
  await page.mouse.up();

  await expect(endHandle).toHaveAttribute('aria-valuenow', '240');
  const startHandle = page.getByRole('slider', { name: 'Start of the tide span' });
  await expect(startHandle).toHaveAttribute('aria-valuenow', '120');
});
