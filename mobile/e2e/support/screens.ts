/** Locators and rider actions that several tests share. */
import { expect, type Locator, type Page } from '@playwright/test';

interface NewSpot {
  name: string;
  latitude: string;
  longitude: string;
  /** The exact set of activities to select. Without it, the form's default stays. */
  activityNames?: string[];
}

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getSpotCards(page: Page): Locator {
  return page.getByTestId('spot-card');
}

export function getSpotCard(page: Page, name: string): Locator {
  return getSpotCards(page).filter({ has: getButton(page, name) });
}

export function getDayTabs(page: Page): Locator {
  return page.getByRole('tablist', { name: 'Days' }).getByRole('tab');
}

export function getHourRows(page: Page): Locator {
  return page.getByTestId('hour-row');
}

/** Returns each element's accessible label, with no-break spaces as plain ones. */
export function readLabels(locator: Locator): Promise<string[]> {
  return locator.evaluateAll((elements) =>
    elements.map((element) => (element.ariaLabel ?? '').replaceAll('\u00A0', ' ')),
  );
}

export async function expectSpotOrder(page: Page, names: string[]): Promise<void> {
  await expect(getSpotCards(page)).toContainText(names);
}

export async function addSpot(page: Page, spot: NewSpot): Promise<void> {
  await getButton(page, 'Add a spot').click();
  await page.getByRole('textbox', { name: 'Latitude' }).fill(spot.latitude);
  await page.getByRole('textbox', { name: 'Longitude' }).fill(spot.longitude);
  await page.getByRole('textbox', { name: 'Name' }).fill(spot.name);
  if (spot.activityNames) {
    const checkboxes = page.getByRole('group', { name: 'Activities' }).getByRole('checkbox');
    for (const [index, label] of (await readLabels(checkboxes)).entries()) {
      await checkboxes.nth(index).setChecked(spot.activityNames.includes(label));
    }
  }
  await getButton(page, 'Save spot').click();
  await expect(getSpotCard(page, spot.name)).toBeVisible();
}

export async function openForecast(page: Page, spotName: string): Promise<void> {
  await getButton(page, spotName).click();
  await expect(getDayTabs(page).first()).toBeVisible();
}

export function getModelMenu(page: Page): Locator {
  return getButton(page, /^Forecast model/);
}

/** Expands the model options if they are collapsed, and returns the option `name`. */
export async function revealModelOption(page: Page, name: string): Promise<Locator> {
  const menu = getModelMenu(page);
  if ((await menu.getAttribute('aria-expanded')) === 'false') await menu.click();
  return page.getByRole('radiogroup', { name: 'Forecast model' }).getByRole('radio', { name });
}

export async function selectModel(page: Page, name: string): Promise<void> {
  await (await revealModelOption(page, name)).click();
  await getModelMenu(page).click();
  await expect(getModelMenu(page)).toHaveAccessibleName(`Forecast model, ${name}`);
}

export async function selectPill(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).check();
}

export async function selectDay(page: Page, dayIndex: number): Promise<void> {
  const tab = getDayTabs(page).nth(dayIndex);
  await tab.click();
  await expect(tab).toHaveAttribute('aria-selected', 'true');
}

export async function getBox(locator: Locator) {
  return (await locator.boundingBox())!;
}
