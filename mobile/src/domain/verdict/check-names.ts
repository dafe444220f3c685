/** Every check of a verdict, in display order. Each table over the checks has this key type. */
export const CHECK_NAMES = [
  'wind',
  'daylight',
  'onshoreWind',
  'gusts',
  'gusty',
  'liveWind',
  'offshore',
  'direction',
  'spotDirection',
  'swell',
  'period',
  'swellDirection',
  'tide',
  'rain',
  'thunder',
  'fog',
] as const;
export type CheckName = (typeof CHECK_NAMES)[number];

/**
 * 'missing': a value that the check needs is unknown, so there is no verdict.
 * 'unused': the activity or the conditions do not call for the check.
 */
export type CheckStatus = 'pass' | 'marginal' | 'fail' | 'missing' | 'unused';

/** A measure can be marginal. A rule passes or fails. So does a stop, which is a hazard. */
const CHECK_KINDS = {
  wind: 'measure',
  daylight: 'rule',
  onshoreWind: 'measure',
  gusts: 'stop',
  gusty: 'stop',
  liveWind: 'stop',
  offshore: 'stop',
  direction: 'rule',
  spotDirection: 'rule',
  swell: 'measure',
  period: 'measure',
  swellDirection: 'rule',
  tide: 'rule',
  rain: 'measure',
  thunder: 'stop',
  fog: 'stop',
} as const satisfies Record<CheckName, 'measure' | 'rule' | 'stop'>;

type CheckOfKind<Kind> = {
  [Name in CheckName]: (typeof CHECK_KINDS)[Name] extends Kind ? Name : never;
}[CheckName];
export type MeasureCheck = CheckOfKind<'measure'>;
export type RuleCheck = CheckOfKind<'rule'>;
export type SafetyStop = CheckOfKind<'stop'>;

export const SAFETY_STOPS = CHECK_NAMES.filter(
  (name): name is SafetyStop => CHECK_KINDS[name] === 'stop',
);

export function isOutOfLimits(status: CheckStatus): boolean {
  return status === 'fail' || status === 'marginal';
}
