import { activities } from './activities';
import { alerts } from './alerts';
import { assistant } from './assistant';
import { beacons } from './beacons';
import { businesses } from './businesses';
import { checklists } from './checklists';
import { common } from './common';
import { community } from './community';
import { controls } from './controls';
import { data } from './data';
import { dates } from './dates';
import { forecast } from './forecast';
import { forecastCards } from './forecast-cards';
import { gear } from './gear';
import { imports } from './imports';
import { log } from './log';
import { more } from './more';
import { news } from './news';
import { notifications } from './notifications';
import { planner } from './planner';
import { position } from './position';
import { recovery } from './recovery';
import { reportForm } from './report-form';
import { sessionForm } from './session-form';
import { share } from './share';
import { spotForm } from './spot-form';
import { spotImport } from './spot-import';
import { spots } from './spots';
import { summary } from './summary';
import { tides } from './tides';
import { trackImport } from './track-import';
import { tutorial } from './tutorial';
import { verdict } from './verdict';
import { week } from './week';
import { windows } from './windows';

export const en = {
  ...common,
  activities,
  alerts,
  assistant,
  beacons,
  businesses,
  checklists,
  community,
  recovery,
  reportForm,
  controls,
  gear,
  imports,
  log,
  data,
  dates,
  more,
  news,
  notifications,
  tides,
  tutorial,
  forecast,
  forecastCards,
  spots,
  summary,
  verdict,
  week,
  windows,
  planner,
  position,
  sessionForm,
  trackImport,
  share,
  spotForm,
  spotImport,
};
