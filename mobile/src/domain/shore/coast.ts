import type { Point } from '../geometry';

export interface Vertex extends Point {
  /** False when the edge that ends here is the border of a tile, and not a shore. */
  isShore: boolean;
}

/** A closed outline with land on its left. An islet is an island under 1 km². */
export interface Ring {
  layer: 'land' | 'lake' | 'islet';
  vertices: Vertex[];
}

/** The outlines around an origin. Lakes are holes in the land, by the even-odd rule. */
export type Coast = Ring[];

export const ORIGIN: Point = { x: 0, y: 0 };

/** True when the origin is inside `rings`, by the even-odd rule. */
export function containsOrigin(rings: Ring[]): boolean {
  let isInside = false;
  for (const { vertices } of rings) {
    let start = vertices[vertices.length - 1]!;
    for (const end of vertices) {
      if (start.y > 0 !== end.y > 0) {
        if (start.x - (start.y * (end.x - start.x)) / (end.y - start.y) > 0) isInside = !isInside;
      }
      start = end;
    }
  }
  return isInside;
}
