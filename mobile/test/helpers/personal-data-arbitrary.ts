import fc from 'fast-check';

import {
  ACTIVITY_MAXIMUMS,
  createStartingActivity,
  MAX_ACTIVITY_NAME_LENGTH,
  SPORTS,
} from '@/domain/activity';
import {
  BUSINESS_CATEGORIES,
  MAX_BUSINESS_NAME_LENGTH,
  MAX_BUSINESS_NOTE_LENGTH,
} from '@/domain/business';
import { MAX_CHECKLIST_ITEM_LENGTH, MAX_CHECKLIST_NAME_LENGTH } from '@/domain/checklist';
import { SECTORS_DEG } from '@/domain/compass';
import { FORECAST_MODELS } from '@/domain/forecast/forecast';
import { MAX_GEAR_NAME_LENGTH } from '@/domain/gear';
import { MAX_FEED_TITLE_LENGTH } from '@/domain/news/feed-source';
import type { PersonalData } from '@/domain/personal-data';
import {
  compareSessions,
  MAX_GEAR_NOTES_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_RATING,
  MAX_SESSION_DURATION_MS,
} from '@/domain/sessions/session';
import { encodeTrackPath, MAX_TRACK_DISTANCE_M } from '@/domain/sessions/session-track';
import { settingsSchema } from '@/domain/settings';
import { MAX_SPOT_NAME_LENGTH } from '@/domain/spot';
import {
  TIDE_STAGES,
  MAX_TIDE_SPAN_MINUTES,
  MAX_TIDE_SHIFT_MINUTES,
  MAX_SPOT_NOTE_LENGTH,
} from '@/domain/spot-rules';
import {
  CLOCKS,
  DISTANCE_UNITS,
  HEIGHT_UNITS,
  RAIN_UNITS,
  SPEED_UNITS,
  TEMPERATURE_UNITS,
} from '@/domain/units';

const createText = (maxLength: number, minLength = 1) =>
  fc.string({ unit: 'binary', minLength, maxLength });
/** Adding 0 turns -0, which JSON does not have, into 0. */
const createNumber = (min: number, max: number) =>
  fc.double({ min, max, noNaN: true }).map((value) => value + 0);
const createRecords = <Value extends { id: string }>(record: fc.Arbitrary<Value>, minLength = 0) =>
  fc.uniqueArray(record, { selector: ({ id }) => id, minLength, maxLength: 4 });

const id = fc.uuid();
const time = fc.integer({ min: 0, max: Date.UTC(2100, 0) });
const instant = time.map((value) => new Date(value).toISOString());
const measureArbitrary = fc.option(createNumber(0, 100));
const sectors = fc.subarray([...SECTORS_DEG], { minLength: 1 });
const freeSpan = fc.record({ startHour: fc.nat(12), endHour: fc.integer({ min: 12, max: 24 }) });
const position = { lat: createNumber(-90, 90), lon: createNumber(-180, 180) };
const spotDetails = {
  ...position,
  name: createText(MAX_SPOT_NAME_LENGTH),
  orientationDeg: fc.option(createNumber(0, 359)),
  isFlatWater: fc.boolean(),
  tideSource: fc.option(id),
  tideShiftMinutes: fc.integer({ min: -MAX_TIDE_SHIFT_MINUTES, max: MAX_TIDE_SHIFT_MINUTES }),
};
const activityIdentity = {
  sport: fc.constantFrom(...SPORTS),
  name: fc.option(createText(MAX_ACTIVITY_NAME_LENGTH)),
};

const spot = fc.record({
  ...spotDetails,
  id,
  tideRule: fc.option(
    fc.record({
      stage: fc.constantFrom(...TIDE_STAGES),
      minutesBefore: fc.nat(MAX_TIDE_SPAN_MINUTES),
      minutesAfter: fc.nat(MAX_TIDE_SPAN_MINUTES),
    }),
  ),
  windSectors: fc.option(sectors),
  swellSectors: fc.option(sectors),
  isOffshoreSafe: fc.boolean(),
  note: createText(MAX_SPOT_NOTE_LENGTH, 0),
  isPaused: fc.boolean(),
  activityIds: fc.array(id),
  favourite: fc.boolean(),
  order: fc.integer(),
  createdAt: instant,
});

const activity = fc
  .record({
    ...activityIdentity,
    id,
    windMinKt: createNumber(0, 15),
    windMaxKt: createNumber(15, 60),
    swellPeriodMinS: fc.option(createNumber(0, ACTIVITY_MAXIMUMS.swellPeriodMinS)),
    gustMarginKt: fc.option(createNumber(0, ACTIVITY_MAXIMUMS.gustMarginKt)),
    onshoreWindMaxKt: fc.option(createNumber(0, ACTIVITY_MAXIMUMS.onshoreWindMaxKt)),
    dirsAllowed: sectors,
    daylightOnly: fc.boolean(),
  })
  .map((fields) => ({ ...createStartingActivity(fields.sport), ...fields }));

const hour = fc.record({
  time,
  model: fc.constantFrom(...FORECAST_MODELS),
  windKt: measureArbitrary,
  gustKt: measureArbitrary,
  dirDeg: measureArbitrary,
  swellM: measureArbitrary,
  swellPeriodS: measureArbitrary,
  swellDirDeg: measureArbitrary,
  seaLevelM: measureArbitrary,
  waterTempC: measureArbitrary,
  tempC: measureArbitrary,
  cloudPct: measureArbitrary,
  rainMmH: measureArbitrary,
  isDay: fc.option(fc.boolean()),
  isThunderNear: fc.option(fc.boolean()),
});

const track = fc.record({
  distanceM: createNumber(0, MAX_TRACK_DISTANCE_M),
  bestSpeedKt: measureArbitrary,
  startTime: time,
  path: fc.array(fc.record(position), { minLength: 2 }).map(encodeTrackPath),
});

const session = fc
  .record({
    id,
    spotId: id,
    spot: fc.record({ ...spotDetails, timeZone: fc.constantFrom(null, 'Europe/Paris') }),
    activityId: id,
    activity: fc.record(activityIdentity),
    start: instant,
    durationMs: fc.integer({ min: 1, max: MAX_SESSION_DURATION_MS }),
    rating: fc.option(fc.integer({ min: 1, max: MAX_RATING })),
    track: fc.option(track),
    gearNotes: createText(MAX_GEAR_NOTES_LENGTH, 0),
    notes: createText(MAX_NOTES_LENGTH, 0),
    snapshot: fc.array(hour, { maxLength: 4 }),
  })
  .map(({ durationMs, ...fields }) => ({
    ...fields,
    end: new Date(Date.parse(fields.start) + durationMs).toISOString(),
  }));

const checklistItem = fc.record({
  id,
  text: createText(MAX_CHECKLIST_ITEM_LENGTH),
  done: fc.boolean(),
  order: fc.integer(),
});

const business = fc.record({
  ...position,
  id,
  name: createText(MAX_BUSINESS_NAME_LENGTH),
  category: fc.constantFrom(...BUSINESS_CATEGORIES),
  note: createText(MAX_BUSINESS_NOTE_LENGTH, 0),
});

export const personalDataArbitrary: fc.Arbitrary<PersonalData> = fc.record({
  spots: createRecords(spot),
  activities: createRecords(activity),
  gear: createRecords(
    fc.record({
      id,
      activityId: id,
      name: createText(MAX_GEAR_NAME_LENGTH),
      windMinKt: createNumber(0, 15),
      windMaxKt: createNumber(15, 60),
    }),
  ),
  sessions: createRecords(session).map((sessions) => sessions.sort(compareSessions)),
  checklists: createRecords(
    fc.record({
      id,
      name: createText(MAX_CHECKLIST_NAME_LENGTH),
      items: createRecords(checklistItem, 1),
    }),
  ),
  businesses: createRecords(business),
  feedSources: createRecords(
    fc.record({ id, title: createText(MAX_FEED_TITLE_LENGTH), url: fc.webUrl() }),
  ),
  settings: fc.record({
    units: fc.constantFrom(...SPEED_UNITS),
    heightUnit: fc.constantFrom(...HEIGHT_UNITS),
    temperatureUnit: fc.constantFrom(...TEMPERATURE_UNITS),
    distanceUnit: fc.constantFrom(...DISTANCE_UNITS),
    rainUnit: fc.constantFrom(...RAIN_UNITS),
    clock: fc.constantFrom(...CLOCKS),
    defaultModel: fc.constantFrom(...FORECAST_MODELS),
    language: fc.constantFrom(...settingsSchema.shape.language.options),
    appearance: fc.constantFrom(...settingsSchema.shape.appearance.options),
    freeHours: fc.record({ weekdays: freeSpan, weekends: freeSpan }),
    alerts: fc.record({
      isEveningOn: fc.boolean(),
      eveningMinutes: fc.nat(1439),
      isChangeOn: fc.boolean(),
      wasOffered: fc.boolean(),
    }),
    tutorialDone: fc.boolean(),
    disclaimerAccepted: fc.boolean(),
    lastSpotId: fc.option(id),
  }),
  reporter: fc.record({
    hiddenReports: createRecords(fc.record({ id, createdAt: instant })),
    ownReports: createRecords(fc.record({ id, createdAt: instant, spotKey: id, postedAt: time })),
  }),
});
