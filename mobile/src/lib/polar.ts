/** Returns the SVG point at `radius` from the origin, on a compass bearing (0 is up). */
export function getPolarPoint(bearingDeg: number, radius: number): { x: number; y: number } {
  const radians = (bearingDeg * Math.PI) / 180;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}
