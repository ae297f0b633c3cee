export interface Circle {
  readonly x: number;
  readonly y: number;
  readonly radius: number;
}

const FULL_TURN = 2 * Math.PI;
const SLACK = 1e-6;

const short = (value: number): number => Math.round(value * 10) / 10;
const rimPoint = ({ x, y, radius }: Circle, angle: number): string =>
  `${short(x + radius * Math.cos(angle))} ${short(y + radius * Math.sin(angle))}`;

/** An SVG arc is placed by its rounded ends, which is unsteady near a half turn, so it goes in thirds at most. */
function arc(circle: Circle, from: number, to: number): string {
  const steps = Math.ceil(((to - from) * 3) / FULL_TURN);
  const radius = short(circle.radius);
  let path = '';
  for (let step = 1; step <= steps; step++)
    path += `A${radius} ${radius} 0 0 1 ${rimPoint(circle, from + ((to - from) * step) / steps)}`;
  return path;
}

/** The circle that a thread wound round them all touches next, and how far it turns before it leaves for it. */
function nextTouched(circles: readonly Circle[], on: Circle, angle: number): { next: Circle; turn: number } {
  let best = { next: on, turn: Infinity, gap: 0 };
  for (const next of circles) {
    const gap = Math.hypot(next.x - on.x, next.y - on.y);
    if (gap <= Math.abs(on.radius - next.radius) + SLACK) continue;
    const leaves = Math.atan2(next.y - on.y, next.x - on.x) - Math.acos((on.radius - next.radius) / gap);
    const turn = ((leaves - angle + 3 * FULL_TURN + SLACK) % FULL_TURN) - SLACK;
    if (turn < best.turn - SLACK || (turn < best.turn + SLACK && gap > best.gap)) best = { next, turn, gap };
  }
  return best;
}

/** The SVG path of the tightest outline round some circles. All run clockwise, so several can share one fill. */
export function outline(circles: readonly Circle[]): string {
  let on = circles.reduce((best, circle) =>
    circle.x + circle.radius > best.x + best.radius ? circle : best,
  );
  let angle = 0;
  let path = `M${rimPoint(on, 0)}`;
  for (let step = 0; step <= 2 * circles.length; step++) {
    const { next, turn } = nextTouched(circles, on, angle);
    if (angle + turn >= FULL_TURN) break;
    path += `${arc(on, angle, angle + turn)}L${rimPoint(next, angle + turn)}`;
    angle += turn;
    on = next;
  }
  return `${path}${arc(on, angle, FULL_TURN)}Z`;
}
