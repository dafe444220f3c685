import { activities } from './activities';
import { common } from './common';
import { community } from './community';
import { reportForm } from './report-form';
import { controls } from './controls';
import { more } from './more';
import { tutorial } from './tutorial';
import { forecast } from './forecast';
import { spots } from './spots';
import { verdict } from './verdict';
import { position } from './position';
import { spotForm } from './spot-form';

export const en = {
  ...common,
  activities,
  community,
  reportForm,
  controls,
  more,
  tutorial,
  forecast,
  spots,
  verdict,
  position,
  spotForm,
};
