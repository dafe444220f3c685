import { buildSpot } from '../../test/helpers/builders';
import { buildTrackGpx } from '../../test/helpers/track-file';
import { openApp, restartApp } from '../support/app-state';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/screens';
import { importTrack } from '../support/track-import';

test('a track that is imported offline is in the log after a restart', async ({ page }) => {
  await openApp(page, { spots: [buildSpot()], devState: { isOffline: true } });
  await importTrack(page, Buffer.from(buildTrackGpx({ sport: 'windsurfing' })));
  await expect(page.getByLabel('Start time')).toHaveValue('14:10');
  await getButton(page, 'Save session').click();
  await expect(page).toHaveURL(/\/log\/[\w-]+/);

  await restartApp(page);
  await page.getByRole('tab', { name: 'Log' }).click();
  await expect(page.getByTestId('session-row')).toHaveAccessibleName(
    /^Penthièvre, Windsurf, .*14:10.*Not rated/,
  );
});
