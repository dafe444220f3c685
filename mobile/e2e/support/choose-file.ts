import type { Page } from '@playwright/test';

/** Runs `openChooser`, and answers the file chooser with a file of `content`. */
export async function chooseFile(
  page: Page,
  openChooser: () => Promise<unknown>,
  name: string,
  content: string | Buffer,
): Promise<void> {
  const chooserEvent = page.waitForEvent('filechooser');
  await openChooser();
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await (await chooserEvent).setFiles(file);
}
