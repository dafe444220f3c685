import { activities } from './activities';
import { assistant } from './assistant';
import { beacons } from './beacons';
import { businesses } from './businesses';
import { checklists } from './checklists';
import { common } from './common';
import { community } from './community';
import { recovery } from './recovery';
import { reportForm } from './report-form';
import { controls } from './controls';
import { log } from './log';
import { data } from './data';
import { more } from './more';
import { news } from './news';
import { tutorial } from './tutorial';
import { forecast } from './forecast';
import { forecastCards } from './forecast-cards';
import { spots } from './spots';
import { summary } from './summary';
import { verdict } from './verdict';
import { planner } from './planner';
import { position } from './position';
import { sessionForm } from './session-form';
import { spotForm } from './spot-form';

export const en = {
  ...common,
  activities,
  assistant,
  beacons,
  businesses,
  checklists,
  community,
  recovery,
  reportForm,
  controls,
  log,
  data,
  more,
  news,
  tutorial,
  forecast,
  forecastCards,
  spots,
  summary,
  verdict,
  planner,
  position,
  sessionForm,
  spotForm,
};
