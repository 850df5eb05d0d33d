const FULL_CIRCLE_DEGREES = 360;
/** Keeps a tiny share visible and tappable. */
const MIN_SWEEP_DEGREES = 5;

/** In degrees, clockwise from twelve o'clock. */
export interface Arc {
  startDegrees: number;
  sweepDegrees: number;
}

/** Divides the circle among `segments`, whose values must be positive. */
export function assignArcs<Segment extends { value: number }>(
  segments: readonly Segment[]
): (Segment & Arc)[] {
  const total = segments.reduce((sum, { value }) => sum + value, 0);
  const minWeight = (total * MIN_SWEEP_DEGREES) / FULL_CIRCLE_DEGREES;
  const getWeight = ({ value }: Segment) => Math.max(value, minWeight);
  const totalWeight = segments.reduce((sum, segment) => sum + getWeight(segment), 0);

  let endDegrees = 0;
  return segments.map((segment) => {
    const startDegrees = endDegrees;
    const sweepDegrees = (getWeight(segment) / totalWeight) * FULL_CIRCLE_DEGREES;
    endDegrees += sweepDegrees;
    return { ...segment, startDegrees, sweepDegrees };
  });
}

/** `x` and `y` are relative to the centre, with `y` pointing down. */
export function findArcAt<Segment extends Arc>(
  arcs: readonly Segment[],
  x: number,
  y: number
): Segment | undefined {
  const signedDegrees = (Math.atan2(x, -y) * 180) / Math.PI;
  const degrees = (signedDegrees + FULL_CIRCLE_DEGREES) % FULL_CIRCLE_DEGREES;
  return arcs.find(
    ({ startDegrees, sweepDegrees }) => degrees < startDegrees + sweepDegrees
  );
}

/** Returns the SVG path of `arc`, less `gapDegrees`, on a circle around the origin. */
export function buildArcPath(arc: Arc, radius: number, gapDegrees: number): string {
  function getPoint(offsetDegrees: number): string {
    const radians = ((arc.startDegrees + offsetDegrees) * Math.PI) / 180;
    return `${(radius * Math.sin(radians)).toFixed(3)} ${(-radius * Math.cos(radians)).toFixed(3)}`;
  }

  // Two halves, because a single arc command cannot draw a full circle.
  const arcCommand = `A${radius} ${radius} 0 0 1`;
  const start = getPoint(gapDegrees / 2);
  const middle = getPoint(arc.sweepDegrees / 2);
  const end = getPoint(arc.sweepDegrees - gapDegrees / 2);
  return `M${start} ${arcCommand} ${middle} ${arcCommand} ${end}`;
}
