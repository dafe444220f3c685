/** Counts Unicode code points, the unit of every text limit in the app and on the server. */
export function countCodePoints(text: string): number {
  return [...text].length;
}
