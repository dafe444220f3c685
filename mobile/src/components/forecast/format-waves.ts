import type { Formatter } from '@/lib/formatter';

/** Returns "1.2 m 9 s", or the height alone when `periodS` is null or 0. */
export function formatWaves(
  formatter: Formatter,
  heightM: number | null,
  periodS: number | null,
): string {
  const height = formatter.formatHeight(heightM);
  return periodS ? `${height} ${formatter.formatPeriod(periodS)}` : height;
}
