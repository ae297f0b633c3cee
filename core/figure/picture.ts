import type { Muscle } from '../model/vocabulary';
import type { Figure } from './figure';
import { loopSec, momentAt, type Moment } from './motion';
import { outline } from './outline';
import { sceneAt, type Shape } from './scene';
import type { Ink } from './solids';

export const FRAMES_PER_SEC = 30;
/** More marks than this would colour the whole figure. */
const MARKED_MUSCLES = 3;
const MARGIN_CM = 6;
/** The floor is drawn under whatever is this low. */
const NEAR_FLOOR_CM = 30;

export interface Layer {
  readonly ink: Ink;
  /** SVG path data. */
  readonly path: string;
}

export interface Picture {
  readonly viewBox: string;
  readonly layers: readonly Layer[];
}

export interface Film {
  readonly framesPerSec: number;
  readonly frameCount: number;
  readonly start: Picture;
  readonly end: Picture;
  /** Frames in a pause are one and the same object, so that showing them costs nothing. */
  readonly frame: (index: number) => Picture;
}

/** Shapes that follow each other in one ink become one path, which keeps the SVG nodes few. */
function layersOf(shapes: readonly Shape[]): Layer[] {
  const layers: Layer[] = [];
  for (const { ink, circles } of shapes) {
    const before = layers.at(-1)?.ink === ink ? layers.pop()!.path : '';
    layers.push({ ink, path: before + outline(circles) });
  }
  return layers;
}

/** A frame that holds all the shapes, and a patch of floor under them. */
function stageFor(shapes: readonly Shape[]): Picture {
  let [left, right, top, floorBack, floorFront] = [Infinity, -Infinity, 0, Infinity, -Infinity];
  for (const { x, y, groundY, radius } of shapes.flatMap(({ circles }) => circles)) {
    [left, right, top] = [Math.min(left, x - radius), Math.max(right, x + radius), Math.min(top, y - radius)];
    if (groundY - y < NEAR_FLOOR_CM)
      [floorBack, floorFront] = [Math.min(floorBack, groundY), Math.max(floorFront, groundY)];
  }
  const half = Math.max((right - left) / 2 + MARGIN_CM, 42);
  const x = (left + right) / 2 - half;
  const y = Math.min(top, floorBack - MARGIN_CM) - 2;
  const corners = [x + MARGIN_CM, x + 2 * half - MARGIN_CM].flatMap((cornerX) =>
    [floorBack, floorFront].map((cornerY) => ({ x: cornerX, y: cornerY, radius: MARGIN_CM })),
  );
  const viewBox = [x, y, 2 * half, floorFront + MARGIN_CM - y].map(Math.round).join(' ');
  return { viewBox, layers: [{ ink: 'floor', path: outline(corners) }] };
}

function onStage(stage: Picture, shapes: readonly Shape[]): Picture {
  return { viewBox: stage.viewBox, layers: [...stage.layers, ...layersOf(shapes)] };
}

/** The one pose that stands for the exercise in a list. It is too small for rims, or for more than the main muscle. */
export function stillOf(figure: Figure, muscles: readonly Muscle[]): Picture {
  const scene = sceneAt(figure, muscles.slice(0, 1), { progress: figure.knownByStart ? 0 : 1 });
  const shapes = scene.filter(({ ink }) => ink !== 'edge');
  return onStage(stageFor(shapes), shapes);
}

/** One loop of the exercise. Each frame is worked out when it is first asked for. */
export function filmOf(figure: Figure, muscles: readonly Muscle[]): Film {
  const scene = (moment: Moment): Shape[] => sceneAt(figure, muscles.slice(0, MARKED_MUSCLES), moment);
  const extremes = [0, 0.25, 0.5, 0.75, 1].flatMap((progress) => scene({ progress }));
  const stage = stageFor(
    figure.alternates ? [...extremes, ...scene({ progress: 1, otherSide: true })] : extremes,
  );
  const drawn = new Map<number, Picture>();

  function pictureAt(moment: Moment): Picture {
    const key = moment.otherSide ? -1 - moment.progress : moment.progress;
    if (!drawn.has(key)) drawn.set(key, onStage(stage, scene(moment)));
    return drawn.get(key)!;
  }

  const frameCount = Math.round(loopSec(figure) * FRAMES_PER_SEC);
  return {
    framesPerSec: FRAMES_PER_SEC,
    frameCount,
    start: pictureAt({ progress: 0 }),
    end: pictureAt({ progress: 1 }),
    frame: (index) => pictureAt(momentAt(figure, (index % frameCount) / FRAMES_PER_SEC)),
  };
}
