import { TEST_API_KEY } from '../../dev/stand-ins/fake-summary-model';
import { DOUBLE_TAP_MS } from '../../src/domain/time';
import { buildSpot } from '../../test/helpers/builders';
import { openApp } from '../support/app-state';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/screens';

test('acceptance 9: without a key the setup prompt shows, and with one a summary is spoken', async ({
  page,
}) => {
  const spokenTexts: string[] = [];
  await page.exposeFunction('recordSpeech', (text: string) => spokenTexts.push(text));
  await page.addInitScript('speechSynthesis.speak = ({ text }) => recordSpeech(text)');
  await openApp(page, { spots: [buildSpot()], devState: { constantWeather: { windKt: 20 } } });

  await getButton(page, 'Assistant').click();
  await getButton(page, 'Summarise my day').click();
  await expect(page.getByRole('heading', { name: 'Set up the assistant' })).toBeVisible();
  expect(spokenTexts).toEqual([]);

  await page.getByLabel('API key').fill(` ${TEST_API_KEY} `);
  await getButton(page, 'Save key').click();
  await getButton(page, 'Summarise my day').click();
  await expect(page.getByTestId('transcript')).toContainText('Penthièvre is the pick today');
  await expect
    .poll(() => spokenTexts)
    .toEqual([
      expect.stringMatching(
        /^Here’s the overview\. Penthièvre is the pick today.*20 knots[^]*on site/,
      ),
    ]);

  await page.clock.runFor(DOUBLE_TAP_MS);
  await getButton(page, 'Stop').click();
  await expect(getButton(page, 'Summarise my day')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(TEST_API_KEY);
});
