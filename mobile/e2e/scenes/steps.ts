/** Builders of the steps that scenes share. They take translation keys, to run in any language. */
import { expect, type Locator } from '@playwright/test';
import type { ParseKeys } from 'i18next';

import type { SceneContext, Step } from './scene';

type Role = Parameters<Locator['getByRole']>[0];

/** Matches the translation of `key` with any values in its placeholders. */
function createPattern({ t }: SceneContext, key: ParseKeys, isExact: boolean): RegExp {
  const source = String(t(key, { skipInterpolation: true } as never))
    .replace(/[$()*+.?[\\\]^|]/g, '\\$&')
    .replace(/\{\{\w+\}\}/g, '.+')
    .replace(/\s/g, '\\s');
  return new RegExp(isExact ? `^${source}(,|$)` : source);
}

export function chainSteps(...steps: Step[]): Step {
  return async (context) => {
    for (const runStep of steps) await runStep(context);
  };
}

export function waitForText(key: ParseKeys): Step {
  return (context) => {
    const texts = context.page.getByText(createPattern(context, key, false));
    return expect(texts.filter({ visible: true }).first()).toBeVisible();
  };
}

export function waitForTestId(testId: string): Step {
  return ({ page }) => expect(page.getByTestId(testId).last()).toBeVisible();
}

export function waitForRole(role: Role): Step {
  return ({ page }) => expect(page.getByRole(role).first()).toBeVisible();
}

export const waitForSkeleton = waitForRole('progressbar');

/** Waits until the form section that the URL targets is scrolled into view. */
export const waitForSection: Step = ({ page }) =>
  expect(page.getByTestId(/^highlight-/)).toBeInViewport({ ratio: 1 });

export const waitForContent: Step = ({ page }) =>
  expect(page.locator('[role=progressbar]:not([aria-valuenow]):visible')).toHaveCount(0);

export function tapControl(key: ParseKeys, role: Role = 'button'): Step {
  return (context) =>
    context.page
      .getByRole(role, { name: createPattern(context, key, true) })
      .first()
      .click();
}

export function tapTestId(testId: string, index = 0): Step {
  return ({ page }) => page.getByTestId(testId).filter({ visible: true }).nth(index).click();
}

export function fillField(key: ParseKeys, value: string): Step {
  return ({ page, t }) => page.getByLabel(String(t(key)), { exact: true }).fill(value);
}

export function tapTab(name: 'spots' | 'forecast' | 'community' | 'log' | 'more'): Step {
  return tapControl(`tabs.${name}`, 'tab');
}

export function openDialog(key: ParseKeys): Step {
  return chainSteps(tapControl(key), waitForRole('dialog'));
}

export const closeDialog: Step = async ({ page }) => {
  await expect(async () => {
    await page.keyboard.press('Escape');
    await expect(page.locator('[aria-modal]')).toHaveCount(0, { timeout: 1000 });
  }).toPass({ timeout: 15_000 });
};

/** Opens the file chooser and leaves it open, so that the import stays in progress. */
export function openFileChooser(key: ParseKeys): Step {
  return async (context) => {
    const chooserEvent = context.page.waitForEvent('filechooser');
    await tapControl(key)(context);
    await chooserEvent;
  };
}

export const tapBack = tapControl('actions.back');

/** Switches the network off in the dev panel, so that the app keeps what it has loaded. */
export const goOffline: Step = async ({ page }) => {
  await page.getByRole('button', { name: 'Open the dev panel' }).click();
  await page.getByRole('switch', { name: 'Go offline' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
};
