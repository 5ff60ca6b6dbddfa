export interface Point {
  x: number;
  y: number;
}

/** The corners of a run of text, clockwise from its top left. */
export type Quad = [Point, Point, Point, Point];

/** The point a fraction of the way from one to another. */
export function along(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

/** The long and the short side of a run of text, and the direction of the long one in radians. */
export function shapeOf([corner, next, , previous]: Quad): {
  length: number;
  thickness: number;
  angle: number;
} {
  const [across, down] = [distance(corner, next), distance(corner, previous)];
  const end = across >= down ? next : previous;
  return {
    length: Math.max(across, down),
    thickness: Math.min(across, down),
    angle: Math.atan2(end.y - corner.y, end.x - corner.x),
  };
}
