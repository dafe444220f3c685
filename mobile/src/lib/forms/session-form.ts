import type { TFunction } from 'i18next';
import * as z from 'zod';

import type { Activity } from '@/domain/activity';
import type { ImportedTrack } from '@/domain/imports/track-session';
import {
  MAX_GEAR_NOTES_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_SESSION_DURATION_MS,
  MAX_SESSION_HOURS,
  sessionSchema,
  type Session,
} from '@/domain/sessions/session';
import {
  getSessionRange,
  isTooOldToFetch,
  selectOverlappingHours,
} from '@/domain/sessions/session-snapshot';
import type { Spot } from '@/domain/spot';
import { createTextFieldSchema } from '@/domain/text';
import { HOUR_MS, MINUTE_MS, type TimeRange } from '@/domain/time';

const DEFAULT_DURATION_MS = 2 * HOUR_MS;
const DEFAULT_TIME_STEP_MS = 5 * MINUTE_MS;

const { shape } = sessionSchema;

export function createSessionFormSchema(t: TFunction) {
  const createNotesSchema = (limit: number) =>
    createTextFieldSchema(limit, t('sessionForm.errors.textTooLong', { limit }));
  // `when` checks the times even while another field is invalid.
  const createTimeIssue = (name: string, error: string) => ({
    path: [name],
    error,
    when: () => true,
  });
  return z
    .object({
      spotId: shape.spotId,
      spot: shape.spot,
      activityId: shape.activityId,
      activity: shape.activity,
      startTime: z.number(),
      endTime: z.number(),
      rating: shape.rating,
      track: shape.track,
      gearNotes: createNotesSchema(MAX_GEAR_NOTES_LENGTH),
      notes: createNotesSchema(MAX_NOTES_LENGTH),
    })
    .refine(
      ({ startTime }) => startTime <= Date.now(),
      createTimeIssue('startTime', t('sessionForm.errors.startInFuture')),
    )
    .refine(
      ({ startTime, endTime }) => endTime > startTime,
      createTimeIssue('endTime', t('sessionForm.errors.endNotAfterStart')),
    )
    .refine(
      ({ startTime, endTime }) => endTime - startTime <= MAX_SESSION_DURATION_MS,
      createTimeIssue('endTime', t('sessionForm.errors.tooLong', { limit: MAX_SESSION_HOURS })),
    )
    .refine(
      // A future `startTime` has its own issue.
      ({ startTime, endTime }) => startTime > Date.now() || endTime <= Date.now(),
      createTimeIssue('endTime', t('sessionForm.errors.endInFuture')),
    );
}

export type SessionFormValues = z.infer<ReturnType<typeof createSessionFormSchema>>;

export function copySpot(spot: Spot) {
  const { id, name, lat, lon, orientationDeg, isFlatWater, tideSource, tideShiftMinutes } = spot;
  const settings = { orientationDeg, isFlatWater, tideSource, tideShiftMinutes };
  return { spotId: id, spot: { name, lat, lon, ...settings, timeZone: null } };
}

export function copyActivity({ id, name, sport }: Activity) {
  return { activityId: id, activity: { name, sport } };
}

/** Returns an unrated session of two hours that has just ended. */
export function createSessionValues(
  spot: Spot,
  activity: Activity,
  now: number,
): SessionFormValues {
  const endTime = now - (now % DEFAULT_TIME_STEP_MS);
  return {
    ...copySpot(spot),
    ...copyActivity(activity),
    startTime: endTime - DEFAULT_DURATION_MS,
    endTime,
    rating: null,
    track: null,
    gearNotes: '',
    notes: '',
  };
}

/** Returns an unrated session with the recorded times. */
export function createTrackValues(
  spot: Spot,
  activity: Activity,
  { startTime, endTime, track }: ImportedTrack,
): SessionFormValues {
  return { ...createSessionValues(spot, activity, endTime), startTime, endTime, track };
}

/** Returns the end that keeps the duration of `range`, limited to now for a past `startTime`. */
export function getShiftedEndTime(range: TimeRange, startTime: number): number {
  const endTime = startTime + range.endTime - range.startTime;
  const currentMinute = Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
  return startTime < currentMinute ? Math.min(endTime, currentMinute) : endTime;
}

/** Takes the current names of the spot and activity, but keeps the session's position. */
export function getSessionValues(
  session: Session,
  spots: Spot[],
  activities: Activity[],
): SessionFormValues {
  const { spotId, spot, activityId, rating, track, gearNotes, notes } = session;
  const activity = activities.find(({ id }) => id === activityId);
  return {
    spotId,
    spot: { ...spot, name: spots.find(({ id }) => id === spotId)?.name ?? spot.name },
    ...(activity ? copyActivity(activity) : { activityId, activity: session.activity }),
    ...getSessionRange(session),
    rating,
    track,
    gearNotes,
    notes,
  };
}

/** Returns the session that `values` describe, with the hours of `previous` that it overlaps. */
export function toSession(id: string, values: SessionFormValues, previous?: Session): Session {
  const { startTime, endTime, ...fields } = values;
  const { lat, lon, isFlatWater } = values.spot;
  const isSameSpot =
    (previous?.spot.lat === lat &&
      previous.spot.lon === lon &&
      previous.spot.isFlatWater === isFlatWater) ||
    // A corrected position keeps the hours that the provider can no longer replace.
    (previous?.spotId === values.spotId && isTooOldToFetch(previous, Date.now()));
  const savedHours = selectOverlappingHours(previous?.snapshot ?? [], values);
  // The hours of a corrected position stay until a fetch replaces them.
  const provisionalHours =
    previous?.spotId === values.spotId
      ? savedHours.map((hour) => ({ ...hour, isProvisional: true as const }))
      : [];
  return {
    ...fields,
    id,
    spot: {
      ...values.spot,
      timeZone: values.spot.timeZone ?? (isSameSpot ? previous.spot.timeZone : null),
    },
    start: new Date(startTime).toISOString(),
    end: new Date(endTime).toISOString(),
    snapshot: isSameSpot ? savedHours : provisionalHours,
  };
}
