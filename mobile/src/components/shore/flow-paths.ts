/** The distance along the flow after which a pattern repeats, in points. */
export const FLOW_PERIOD = 60;

const ARROW_COLUMN_WIDTH = 34;
const MIN_ARROW_LENGTH = 6;
const MAX_ARROW_LENGTH = 42;
const ARROW_LENGTH_PER_KT = 0.9;
const LONG_PERIOD_S = 10;

/** Returns staggered arrows that point down a square of `size`, longer in a stronger wind. */
export function buildArrowsPath(size: number, windKt: number): string {
  const length = Math.min(MAX_ARROW_LENGTH, MIN_ARROW_LENGTH + windKt * ARROW_LENGTH_PER_KT);
  let path = '';
  for (let column = 0; column * ARROW_COLUMN_WIDTH < size; column++) {
    for (let y = ((column % 2) - 1) * (FLOW_PERIOD / 2); y < size; y += FLOW_PERIOD) {
      path += `M${column * ARROW_COLUMN_WIDTH} ${y}v${Math.round(length)}m-3.5 -5l3.5 5l3.5 -5`;
    }
  }
  return path;
}

/** Returns wave crests across a square of `size`, further apart for a long period. */
export function buildCrestsPath(size: number, periodS: number): string {
  const spacing = FLOW_PERIOD / (periodS >= LONG_PERIOD_S ? 3 : 5);
  let path = '';
  for (let y = 0; y < size; y += spacing) path += `M0 ${y}H${size}`;
  return path;
}
