import type { Page } from '@playwright/test';

import { getButton } from './screens';

/** From the Log tab, imports the file at the path `file`, or a file with the content `file`. */
export async function importTrack(page: Page, file: string | Buffer): Promise<void> {
  await page.getByRole('tab', { name: 'Log' }).click();
  const chooserEvent = page.waitForEvent('filechooser');
  await getButton(page, 'Import a track').click();
  await (
    await chooserEvent
  ).setFiles(
    typeof file === 'string' ? file : { name: 'SESSION.GPX', mimeType: 'text/xml', buffer: file },
  );
}
