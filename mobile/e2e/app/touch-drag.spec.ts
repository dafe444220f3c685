import type { Locator, Page } from '@playwright/test';

import { buildChecklist, buildSpot } from '../../test/helpers/builders';
import { openApp } from '../support/app-state';
import { expect, test } from '../support/fixtures';
import { expectSpotOrder, getBox, getButton } from '../support/screens';

const MOVE_STEP_COUNT = 12;

test.use({ hasTouch: true });

/** Moves a touch point up or down from the middle of `source`. `waitForLongPress` makes it a long press. */
async function moveTouch(
  page: Page,
  source: Locator,
  distance: number,
  waitForLongPress?: () => Promise<unknown>,
): Promise<() => Promise<unknown>> {
  const session = await page.context().newCDPSession(page);
  const box = await getBox(source);
  const createPoints = (offset: number) => [
    { x: box.x + box.width / 2, y: box.y + box.height / 2 + offset },
  ];
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: createPoints(0),
  });
  await waitForLongPress?.();
  for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
    const touchPoints = createPoints((distance * step) / MOVE_STEP_COUNT);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Drags `source` up past `target`, the row above it. */
async function dragAbove(page: Page, source: Locator, target: Locator): Promise<void> {
  const targetY = (await getBox(target)).y;
  const distance = targetY - (await getBox(source)).y;
  // The list stops scrolling while it holds a row.
  const isDragActive = () =>
    source.evaluate((element) => {
      let scroller = element.parentElement;
      while (scroller && scroller.scrollHeight <= scroller.clientHeight + 20) {
        scroller = scroller.parentElement;
      }
      return scroller !== null && getComputedStyle(scroller).overflowY === 'hidden';
    });
  const endTouch = await moveTouch(page, source, distance * 1.2, () =>
    expect.poll(isDragActive, 'the row is held').toBe(true),
  );
  await expect
    .poll(async () => (await getBox(target)).y, 'the target row moves down')
    .toBeGreaterThan(targetY - distance / 2);
  await endTouch();
  await expect.poll(isDragActive, 'the row is released').toBe(false);
}

async function openLongChecklist(page: Page): Promise<(itemNumber: number) => Locator> {
  const texts = Array.from({ length: 30 }, (_, index) => `Item ${index + 1}`);
  const checklist = buildChecklist({}, texts);
  await openApp(page, { url: `/more/checklists/${checklist.id}`, checklists: [checklist] });
  return (itemNumber) => page.getByRole('checkbox', { name: `Item ${itemNumber}`, exact: true });
}

test('a long press and a drag reorder the spots', async ({ page }) => {
  const names = ['Penthièvre', 'Kerhillio', 'La Torche', 'Gâvres'];
  await openApp(page, {
    spots: names.map((name, order) => buildSpot({ id: name, name, lat: 47 + order, order })),
    devState: { constantWeather: { windKt: 20 } },
  });
  await expect(getButton(page, 'Kitesurf · Go')).toHaveCount(names.length);

  await dragAbove(page, getButton(page, 'Kerhillio'), getButton(page, 'Penthièvre'));

  await expectSpotOrder(page, ['Kerhillio', 'Penthièvre', 'La Torche', 'Gâvres']);
});

test('a second drag in a scrolled checklist moves its item by one row', async ({ page }) => {
  const getItem = await openLongChecklist(page);
  await getItem(14).evaluate((element) => element.scrollIntoView({ block: 'center' }));

  await dragAbove(page, getItem(14), getItem(13));
  await dragAbove(page, getItem(14), getItem(12));

  await expect(page.getByRole('checkbox').nth(11)).toHaveAccessibleName('Item 14');
});

test('a swipe without a long press scrolls the list', async ({ page }) => {
  const getItem = await openLongChecklist(page);
  const initialY = (await getBox(getItem(8))).y;

  await moveTouch(page, getItem(8), -200);

  await expect.poll(async () => (await getBox(getItem(8))).y).toBeLessThan(initialY - 100);
});
