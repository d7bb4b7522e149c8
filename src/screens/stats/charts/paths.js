// Each function returns SVG path data. Shapes of one colour are joined into one
// Path, because every SVG element is a native view.

function createCorner(radius, deltaX, deltaY) {
  return `a${radius} ${radius} 0 0 1 ${deltaX * radius} ${deltaY * radius}`;
}

/** Rounds the top corners only. */
export function createBarPath({ x, y, width, height }, maxRadius) {
  const radius = Math.min(maxRadius, width / 2, height);
  return `M${x} ${y + height}V${y + radius}${createCorner(radius, 1, -1)}H${x + width - radius}${createCorner(radius, 1, 1)}V${y + height}Z`;
}

export function createCellPath({ x, y, width, height }, maxRadius) {
  const radius = Math.min(maxRadius, width / 2, height / 2);
  return `M${x} ${y + radius}${createCorner(radius, 1, -1)}H${x + width - radius}${createCorner(radius, 1, 1)}V${y + height - radius}${createCorner(radius, -1, 1)}H${x + radius}${createCorner(radius, -1, -1)}Z`;
}

export function createDotPath({ x, y }, radius) {
  const size = 2 * radius;
  return createCellPath(
    { x: x - radius, y: y - radius, width: size, height: size },
    radius,
  );
}

export function createLinePath(points) {
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
}

export function createAreaPath(points, baseline) {
  const lastPoint = points[points.length - 1];
  return `${createLinePath(points)}L${lastPoint.x} ${baseline}H${points[0].x}Z`;
}

/** `start` and `end` are turns, clockwise from the top. */
export function createArcPath(center, radius, start, end) {
  const [first, middle, last] = [start, (start + end) / 2, end].map(turn => {
    const angle = 2 * Math.PI * turn;
    return `${center + radius * Math.sin(angle)} ${center - radius * Math.cos(angle)}`;
  });
  // Two halves, because one arc command cannot draw a full circle.
  const arc = `A${radius} ${radius} 0 0 1 `;
  return `M${first}${arc}${middle}${arc}${last}`;
}

/** @returns {Object[][]} the runs of `points` between its nulls */
export function splitAtGaps(points) {
  const runs = [[]];
  points.forEach(point => {
    if (point === null) {
      runs.push([]);
    } else {
      runs[runs.length - 1].push(point);
    }
  });
  return runs.filter(run => run.length > 0);
}
