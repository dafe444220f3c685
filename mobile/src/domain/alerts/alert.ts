import * as z from 'zod';

import type { LimitingFactor } from '../planner/limiting-factors';
import type { SpotWindow } from '../planner/planner';

export const alertSettingsSchema = z.object({
  isEveningOn: z.boolean(),
  /** Minutes after midnight, on the phone's clock. */
  eveningMinutes: z.int().min(0).lt(1440),
  isChangeOn: z.boolean(),
  /** True once the app has offered alerts, or the rider has turned one on. */
  wasOffered: z.boolean(),
});
export type AlertSettings = z.infer<typeof alertSettingsSchema>;

export const DEFAULT_ALERT_SETTINGS: AlertSettings = {
  isEveningOn: false,
  eveningMinutes: 19 * 60,
  isChangeOn: false,
  wasOffered: false,
};

export const alertTargetSchema = z.object({
  spotId: z.string(),
  activityId: z.string(),
  start: z.number(),
  end: z.number(),
});

export type AlertTarget = z.infer<typeof alertTargetSchema>;

const alertRecordSchema = z.object({
  id: z.string(),
  /** All but 'evening' are changes of plan. 'changed' gives an announced window new hours. */
  kind: z.enum(['evening', 'appeared', 'changed', 'off']),
  fireAt: z.number(),
  /** When the forecast behind the alert was downloaded. */
  fetchedAt: z.number(),
  /** The window that a tap opens. */
  target: alertTargetSchema,
});
export type AlertRecord = z.infer<typeof alertRecordSchema>;

/** What is kept between two runs. */
export const alertHistorySchema = z.object({
  /** Oldest first. */
  delivered: z.array(alertRecordSchema),
  scheduled: z.array(alertRecordSchema),
});
export type AlertHistory = z.infer<typeof alertHistorySchema>;

export const EMPTY_ALERT_HISTORY: AlertHistory = { delivered: [], scheduled: [] };

/** An alert to schedule, with what its text needs. */
export interface Alert extends AlertRecord {
  /** For 'off', its hours are the current forecast of the span that was announced. */
  spotWindow: SpotWindow;
  /** For 'off' and 'changed': what rules out the hours that were announced. */
  limitingFactor?: LimitingFactor;
}
