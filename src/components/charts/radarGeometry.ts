export const RADAR_AXIS_COUNT = 6;

/** The drawing clamps z at this size. */
export const MAXIMUM_DRAWN_Z = 3;

const BASELINE_RADIUS_FRACTION = 0.6;

export interface Point {
  x: number;
  y: number;
}

/** Relative to the centre. Axis 0 points up, and the axes run clockwise. */
export function getRadarPoint(axisIndex: number, z: number, radius: number): Point {
  'worklet';
  const fraction = Math.max(-1, Math.min(1, z / MAXIMUM_DRAWN_Z));
  const distance = radius * (BASELINE_RADIUS_FRACTION + fraction * (1 - BASELINE_RADIUS_FRACTION));
  const angle = (axisIndex * 2 * Math.PI) / RADAR_AXIS_COUNT;
  return { x: distance * Math.sin(angle), y: -distance * Math.cos(angle) };
}

export function buildRingPath(z: number, radius: number): string {
  const corners = Array.from({ length: RADAR_AXIS_COUNT }, (_, index) =>
    getRadarPoint(index, z, radius),
  );
  return `M${corners.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
}

/**
 * An edge joins only two neighbouring scored axes: a line across an unscored axis would read as
 * its value. With `isFilled`, each edge is closed into a wedge from the centre.
 */
export function buildShapePath(
  zScores: readonly number[],
  scoredFlags: readonly boolean[],
  radius: number,
  isFilled: boolean,
): string {
  'worklet';
  let path = 'M0 0';
  for (let index = 0; index < RADAR_AXIS_COUNT; index++) {
    const nextIndex = (index + 1) % RADAR_AXIS_COUNT;
    if (!scoredFlags[index] || !scoredFlags[nextIndex]) continue;
    const from = getRadarPoint(index, zScores[index] ?? 0, radius);
    const to = getRadarPoint(nextIndex, zScores[nextIndex] ?? 0, radius);
    path += `M${from.x} ${from.y}L${to.x} ${to.y}${isFilled ? 'L0 0Z' : ''}`;
  }
  return path;
}
