/** Every check of a verdict, in display order. Each table over the checks has this key type. */
export const CHECK_NAMES = [
  'wind',
  'gusts',
  'swell',
  'period',
  'rain',
  'direction',
  'offshore',
  'thunder',
  'daylight',
] as const;
export type CheckName = (typeof CHECK_NAMES)[number];

/**
 * 'missing': a limited value is unknown, so there is no verdict.
 * 'skipped': a safety stop lacks its input and was left out.
 * 'unused': the activity or the conditions do not call for the check.
 */
export type CheckStatus = 'pass' | 'marginal' | 'fail' | 'missing' | 'skipped' | 'unused';

/** A measure can be marginal. A rule passes or fails. So does a stop, which is a hazard. */
const CHECK_KINDS = {
  wind: 'measure',
  gusts: 'stop',
  swell: 'measure',
  period: 'measure',
  rain: 'measure',
  direction: 'rule',
  offshore: 'stop',
  thunder: 'stop',
  daylight: 'rule',
} as const satisfies Record<CheckName, 'measure' | 'rule' | 'stop'>;

type CheckOfKind<Kind> = {
  [Name in CheckName]: (typeof CHECK_KINDS)[Name] extends Kind ? Name : never;
}[CheckName];
export type MeasureCheck = CheckOfKind<'measure'>;
export type SafetyStop = CheckOfKind<'stop'>;

export const SAFETY_STOPS = CHECK_NAMES.filter(
  (name): name is SafetyStop => CHECK_KINDS[name] === 'stop',
);

export function isOutOfLimits(status: CheckStatus): boolean {
  return status === 'fail' || status === 'marginal';
}
