import { hasPlan, type PlannerRow, type PlanOptions } from '../planner/planner';
import { DAY_MS } from '../time';
import type { Alert, AlertHistory, AlertRecord, AlertSettings } from './alert';
import type { AlertContext, ForecastStatus } from './alert-context';
import { decideChangeAlerts } from './change-alerts';
import { decideEveningAlerts } from './evening-alerts';

/** How long a delivered alert is remembered after its window. */
const RETENTION_MS = 2 * DAY_MS;

export interface AlertInput extends PlanOptions {
  rows: (PlannerRow & ForecastStatus)[];
  settings: AlertSettings;
  history: AlertHistory;
  /** The alerts that the phone still holds. Any other of `history.scheduled` was delivered. */
  scheduledIds: readonly string[];
  /** The phone's zone. It defaults to the system's. */
  timeZone?: string;
}

function toRecord({ id, kind, fireAt, fetchedAt, target }: Alert): AlertRecord {
  return { id, kind, fireAt, fetchedAt, target };
}

/** Returns the `alerts` that replace the scheduled ones, soonest first, and the next `history`. */
export function decideAlerts(input: AlertInput): { alerts: Alert[]; history: AlertHistory } {
  const { settings, history, scheduledIds, now, freeHours, modelsBySpotId, timeZone } = input;
  const isPending = ({ id }: AlertRecord) => scheduledIds.includes(id);
  const delivered = [
    ...history.delivered,
    ...history.scheduled.filter((record) => !isPending(record)),
  ].filter(({ target }) => now - target.end < RETENTION_MS);

  const context: AlertContext = {
    now,
    freeHours,
    modelsBySpotId,
    timeZone,
    delivered,
    pending: history.scheduled.filter(isPending),
    rows: input.rows.filter(hasPlan).filter(({ spot }) => spot.favourite),
  };
  const eveningAlerts = settings.isEveningOn
    ? decideEveningAlerts(context, settings.eveningMinutes)
    : [];
  const changeAlerts = settings.isChangeOn ? decideChangeAlerts(context, eveningAlerts) : [];
  const alerts = [...eveningAlerts, ...changeAlerts].sort((a, b) => a.fireAt - b.fireAt);
  return { alerts, history: { delivered, scheduled: alerts.map(toRecord) } };
}
