import type { Sport } from '../activity';

/** The first match applies: "kitesurfing" also contains "surf". */
const SPORT_PATTERNS: [Sport | null, RegExp][] = [
  // Garmin Connect has one type for both sports.
  [null, /\bwind kite/],
  ['kitesurf', /\bkite/],
  ['wingfoil', /\bwing( ?(foil|surf)|ing\b|\b)/],
  ['windsurf', /\bwind ?(surf|foil)|planche \S+ voile/],
  ['sup', /\bsup\b|stand ?up ?paddl|paddle ?board/],
  ['surf', /\bsurf(ing)?\b/],
  ['kayak', /\bkayak/],
  ['sailing', /\bsail(ing)?\b|\bvoile\b/],
  ['hiking', /\bhik(e|ing)\b|\brando/],
];

/** Finds the sport in an activity's type or title. */
export function findSport(text = ''): Sport | null {
  const words = text.toLowerCase().replace(/[\s_/-]+/g, ' ');
  return SPORT_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}
