import * as z from 'zod';

// Each migration states its own values, so that a later change of a default cannot alter it.

const recordsSchema = z.array(z.looseObject({}));

export function migrateSpotsToVersion2(spots: unknown): unknown {
  return recordsSchema.parse(spots).map((spot) => ({
    ...spot,
    tideRule: null,
    tideSource: null,
    tideShiftMinutes: 0,
    windSectors: null,
    swellSectors: null,
    isOffshoreSafe: false,
    note: '',
    isPaused: false,
  }));
}

export function migrateActivitiesToVersion2(activities: unknown): unknown {
  return recordsSchema.parse(activities).map((activity) => ({
    ...activity,
    onshoreWindMaxKt: activity.sport === 'surf' ? 8 : null,
  }));
}

export function migrateSettingsToVersion2(settings: unknown): unknown {
  const allDay = { startHour: 0, endHour: 24 };
  return {
    ...z.looseObject({}).parse(settings),
    freeHours: { weekdays: allDay, weekends: allDay },
  };
}

/** These fields are optional in version 2, so a stored value is kept. */
export function migrateSettingsToVersion3(settings: unknown): unknown {
  return {
    heightUnit: 'm',
    temperatureUnit: 'celsius',
    distanceUnit: 'km',
    rainUnit: 'mm',
    clock: '24h',
    alerts: { isEveningOn: false, eveningMinutes: 1140, isChangeOn: false, wasOffered: false },
    ...z.looseObject({}).parse(settings),
  };
}
