import { activities } from './activities';
import { beacons } from './beacons';
import { common } from './common';
import { community } from './community';
import { reportForm } from './report-form';
import { controls } from './controls';
import { more } from './more';
import { tutorial } from './tutorial';
import { forecast } from './forecast';
import { forecastCards } from './forecast-cards';
import { spots } from './spots';
import { verdict } from './verdict';
import { planner } from './planner';
import { position } from './position';
import { spotForm } from './spot-form';

export const fr = {
  ...common,
  activities,
  beacons,
  community,
  reportForm,
  controls,
  more,
  tutorial,
  forecast,
  forecastCards,
  spots,
  verdict,
  planner,
  position,
  spotForm,
};
