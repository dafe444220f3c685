import type { Spot } from '@/domain/spot';

import { buildSpot } from '../../test/helpers/builders';
import type { Scene, Step } from './scene';
import {
  chainSteps,
  closeDialog,
  openDialog,
  tapControl,
  waitForContent,
  waitForTestId,
  waitForText,
} from './steps';

function buildTidalSpot(overrides: Partial<Spot> = {}): Spot {
  const tideRule = { stage: 'high', minutesBefore: 120, minutesAfter: 150 } as const;
  return buildSpot({ name: 'Gâvres', lat: 47.698, lon: -3.33, tideRule, ...overrides });
}

const showTimeline: Step = chainSteps(waitForTestId('timeline-card'), waitForContent, ({ page }) =>
  page.getByTestId('timeline-card').evaluate((card) => card.scrollIntoView({ block: 'center' })),
);

export const TIDE_SCENES: Scene[] = [
  { url: '/forecast', spots: [buildTidalSpot()], states: { 'tide-gauge': showTimeline } },
  {
    url: '/forecast',
    spots: [buildTidalSpot({ tideSource: 'model', tideShiftMinutes: 30, tideRule: null })],
    states: { 'tide-model': showTimeline },
  },
  {
    url: '/spot/spot-1?section=tide',
    spots: [buildTidalSpot()],
    states: {
      'tide-rule': waitForText('tides.source.gauge'),
      'tide-source-sheet': openDialog('tides.editor.change'),
      'tide-rule-mid': chainSteps(closeDialog, tapControl('tides.stages.mid', 'radio')),
    },
  },
  {
    url: '/spot/spot-1?section=tide',
    spots: [buildTidalSpot({ name: 'Torbole', lat: 45.868, lon: 10.872 })],
    states: { 'tide-rule-lake': waitForText('tides.editor.lake') },
  },
];
