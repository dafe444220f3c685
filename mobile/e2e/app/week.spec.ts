import { openApp } from '../support/app-state';
import { expect, test } from '../support/fixtures';

test('a dragged span of free hours persists across a restart', async ({ page }) => {
  await openApp(page, { url: '/more/week' });
  const track = (await page.getByTestId('free-span-Monday to Friday-track').boundingBox())!;
  const y = track.y + track.height / 2;
  await page.mouse.move(track.x, y);
  await page.mouse.down();
  await page.mouse.move(track.x + (track.width * 17) / 24, y, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByRole('button', { name: 'Monday to Friday, From 17:00' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('button', { name: 'Monday to Friday, From 17:00' })).toBeVisible();
});
