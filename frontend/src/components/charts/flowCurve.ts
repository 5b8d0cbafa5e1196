type FlowPoint = { time: number; value: number };

/** Samples are 5 s apart; a longer interval than this is missing data. */
const MAX_SAMPLE_INTERVAL_MS = 15_000;

/** Splits chronological `points` wherever samples are missing. */
export function splitAtGaps(points: FlowPoint[]): FlowPoint[][] {
  const segments: FlowPoint[][] = [];
  let segment: FlowPoint[] = [];
  let previousTime = -Infinity;
  for (const point of points) {
    if (point.time - previousTime > MAX_SAMPLE_INTERVAL_MS) {
      segment = [];
      segments.push(segment);
    }
    segment.push(point);
    previousTime = point.time;
  }
  return segments;
}

/** Returns the SVG paths of a step line through `points` and of the area below it. */
export function buildStepPaths(
  points: FlowPoint[],
  getX: (time: number) => number,
  getY: (value: number) => number,
) {
  const [first] = points;
  if (!first) return { line: '', area: '' };
  const steps = points.map(
    ({ time, value }) => `H${getX(time).toFixed(1)}V${getY(value).toFixed(1)}`,
  );
  const startX = getX(first.time).toFixed(1);
  const line = `M${startX} ${getY(first.value).toFixed(1)}${steps.join('')}`;
  return { line, area: `${line}V${getY(0)}H${startX}Z` };
}
