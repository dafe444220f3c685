import { ALERT_SCENES } from './alert-scenes';
import { FORECAST_SCENES } from './forecast-scenes';
import { MORE_SCENES } from './more-scenes';
import { PLANNER_SCENES } from './planner-scenes';
import { RECORD_SCENES } from './record-scenes';
import { RIDER_SCENES } from './rider-scenes';
import { SHARE_SCENES } from './share-scenes';
import { SPOT_FORM_SCENES } from './spot-form-scenes';
import { SPOT_IMPORT_SCENES } from './spot-import-scenes';
import { SPOTS_SCENES } from './spots-scenes';
import { TIDE_SCENES } from './tide-scenes';
import { TRACK_SCENES } from './track-scenes';
import { TRACK_IMPORT_SCENES } from './track-import-scenes';
import { WEATHER_SCENES } from './weather-scenes';

/** Every screen and sheet, in each of its states. The audit and the screenshots share it. */
export const SCENES = [
  ...SPOTS_SCENES,
  ...WEATHER_SCENES,
  ...FORECAST_SCENES,
  ...PLANNER_SCENES,
  ...SHARE_SCENES,
  ...TIDE_SCENES,
  ...SPOT_FORM_SCENES,
  ...SPOT_IMPORT_SCENES,
  ...RECORD_SCENES,
  ...TRACK_SCENES,
  ...TRACK_IMPORT_SCENES,
  ...MORE_SCENES,
  ...RIDER_SCENES,
  ...ALERT_SCENES,
];

/** Spots, Forecast and Planner, which the screenshots also show on a 12-hour clock. */
export const MAIN_SCENES = [
  ...SPOTS_SCENES,
  ...WEATHER_SCENES,
  ...FORECAST_SCENES,
  ...PLANNER_SCENES,
];
