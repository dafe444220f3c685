import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { DEFAULT_ALERT_SETTINGS } from '@/domain/alerts/alert';
import type { Language, Settings } from '@/domain/settings';
import { i18n } from '@/lib/i18n';

import { US_SETTINGS } from '../../test/helpers/units';
import { openApp, type OpenAppOptions } from '../support/app-state';
import { buildSceneData } from './scene-data';

/** A Tuesday, 12:04 in Paris, on which the fake weather suits the sample spots. */
export const SCENE_NOW = Date.parse('2026-06-09T10:04:00Z');

export interface SceneContext {
  page: Page;
  t: TFunction;
}

/** Brings the app from the previous state to this one, and waits for what identifies it. */
export type Step = (context: SceneContext) => Promise<unknown>;

/** One launch of the app. `options` override the sample data. */
export interface Scene extends OpenAppOptions {
  /** The states to visit, in order, by name. Names are unique in the catalogue. */
  states: Record<string, Step>;
}

interface Variant {
  language: Language;
  viewport: { width: number; height: number };
  hasLongNames: boolean;
  settings?: Partial<Settings>;
}

export const STANDARD_VARIANT: Variant = {
  language: 'en',
  viewport: { width: 390, height: 844 },
  hasLongNames: false,
};

/** The hardest layout: the narrowest phone, the longer language and names at their limits. */
export const COMPACT_VARIANT: Variant = {
  language: 'fr',
  viewport: { width: 320, height: 640 },
  hasLongNames: true,
};

/** The compact layout with United States units, whose times are the longest. */
export const COMPACT_US_VARIANT: Variant = { ...COMPACT_VARIANT, settings: US_SETTINGS };

export function getSceneName(scene: Scene): string {
  return Object.keys(scene.states).join(', ');
}

/** Waits until CSS animations end, and the text and heading positions match in two samples. */
export async function waitForStableLayout(page: Page): Promise<void> {
  let previousSample: string | undefined;
  await expect(async () => {
    const expectedSample = previousSample;
    previousSample = await page.evaluate(async () => {
      const finiteAnimations = document
        .getAnimations()
        .filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
      await Promise.allSettled(finiteAnimations.map(({ finished }) => finished));
      const headings = [...document.querySelectorAll('[role=heading]')];
      const positions = headings.map((heading) => heading.getBoundingClientRect());
      return JSON.stringify([document.body.textContent, positions]);
    });
    expect(previousSample).toBe(expectedSample);
  }).toPass({ intervals: [100], timeout: 15_000 });
}

/** Opens `scene` and calls `inspectState` in each of its states. */
export async function runScene(
  page: Page,
  { states, ...options }: Scene,
  { language, viewport, hasLongNames, settings }: Variant,
  inspectState: (stateName: string) => Promise<void>,
): Promise<void> {
  await page.setViewportSize(viewport);
  await openApp(page, {
    ...(await buildSceneData(SCENE_NOW, hasLongNames)),
    ...options,
    settings: {
      language,
      alerts: { ...DEFAULT_ALERT_SETTINGS, wasOffered: true },
      ...settings,
      ...options.settings,
    },
    devState: { hasSampleReports: true, ...options.devState },
  });
  for (const [stateName, runStep] of Object.entries(states)) {
    await runStep({ page, t: i18n.getFixedT(language) });
    await waitForStableLayout(page);
    await inspectState(stateName);
  }
}
