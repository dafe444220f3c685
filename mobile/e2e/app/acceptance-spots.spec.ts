import type { Locator, Page } from '@playwright/test';

import { buildSpot } from '../../test/helpers/builders';
import { openApp, restartApp } from '../support/app-state';
import { expect, test } from '../support/fixtures';
import {
  addSpot,
  expectSpotOrder,
  getBox,
  getButton,
  getSpotCard,
  getSpotCards,
} from '../support/screens';

function buildSpots(names: string[]) {
  return names.map((name, index) =>
    buildSpot({ id: name, name, lat: 47.5 + index / 10, order: index }),
  );
}

const LIST_TOP_Y = 80;
const MIN_CARD_HEIGHT = 200;

/** Waits for the list's reaction to each step, because a busy machine delays the long press. */
async function dragAbove(page: Page, source: Locator, target: Locator): Promise<void> {
  await source.hover();
  const sourceBox = await getBox(source);
  await page.mouse.down();
  await expect
    .poll(async () => (await getBox(source)).width, 'the held card grows')
    .toBeGreaterThan(sourceBox.width);
  // At the top edge the list scrolls by itself.
  await page.mouse.move(sourceBox.x + sourceBox.width / 2, LIST_TOP_Y, { steps: 30 });
  await expect
    .poll(
      async () => (await getBox(target)).y - (await getBox(source)).y,
      'the target card moves below the held card',
    )
    .toBeGreaterThan(MIN_CARD_HEIGHT);
  await page.mouse.up();
}

test('acceptance 1: the tutorial and the disclaimer lead to "Add your first spot"', async ({
  page,
}) => {
  await page.goto('/');
  for (const cardNumber of [1, 2, 3, 4]) {
    await expect(page.getByLabel(`Card ${cardNumber} of 5`)).toBeVisible();
    await getButton(page, 'Next').click();
  }
  await expect(getButton(page, 'Get started')).toBeDisabled();

  await page.getByRole('checkbox', { name: 'I understand and accept' }).check();
  await getButton(page, 'Get started').click();

  await expect(page.getByText('Add your first spot')).toBeVisible();
  await expect(getSpotCards(page)).toHaveCount(0);
});

test('acceptance 2: a spot entered as 47.65, −2.76 gets a card with forecast data', async ({
  page,
}) => {
  await openApp(page);

  await addSpot(page, { name: 'Conleau', latitude: '47.65', longitude: '−2.76' });

  const card = getSpotCard(page, 'Conleau');
  await expect(card).toContainText(/\d+\s*kt\s*\d+\s*gust/);
  await expect(getButton(card, / · (Go|Marginal|No)( .+)?$/).first()).toBeVisible();
});

test('acceptance 3: the third spot, dragged to the top, stays there after a restart', async ({
  page,
}) => {
  await openApp(page, {
    spots: buildSpots(['Penthièvre', 'Kerhillio', 'La Torche']),
    devState: { constantWeather: { windKt: 20 } },
  });
  await expect(getButton(page, 'Kitesurf · Go')).toHaveCount(3);

  await dragAbove(page, getButton(page, 'La Torche'), getSpotCard(page, 'Penthièvre'));
  await expectSpotOrder(page, ['La Torche', 'Penthièvre', 'Kerhillio']);
  await restartApp(page);

  await expectSpotOrder(page, ['La Torche', 'Penthièvre', 'Kerhillio']);
});

test('acceptance 4: the star moves a spot into the favourites group', async ({ page }) => {
  await openApp(page, { spots: buildSpots(['Penthièvre', 'Kerhillio']) });

  await getButton(page, 'Add Kerhillio to favourites').click();

  const listRows = page
    .getByRole('heading', { name: /Favourites|Other spots/ })
    .or(getSpotCards(page));
  await expect(listRows).toContainText(['Favourites', 'Kerhillio', 'Other spots', 'Penthièvre']);
});
