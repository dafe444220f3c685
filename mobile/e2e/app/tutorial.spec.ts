import { openApp } from '../support/app-state';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/screens';

const FRAME_LAG_MS = 100;

test('Next shows the second card when the first frame predates the tap', async ({ page }) => {
  await openApp(page, { settings: { tutorialDone: false, disclaimerAccepted: false } });
  // A busy main thread passes such late timestamps to its frame callbacks.
  await page.evaluate((lagMs) => {
    const requestFrame = window.requestAnimationFrame;
    window.requestAnimationFrame = (callback) => requestFrame((time) => callback(time - lagMs));
  }, FRAME_LAG_MS);

  await getButton(page, 'Next').click();

  await expect(page.getByText('See the reason')).toBeInViewport({ ratio: 1 });
});
