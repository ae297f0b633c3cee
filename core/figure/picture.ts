import type { Muscle } from '../model/vocabulary';
import type { Figure } from './figure';
import { loopSec, momentAt, type Moment } from './motion';
import { outline } from './outline';
import { sceneAt, type Shape } from './scene';
import type { Ink } from './solids';
import { sin } from './vector';

export const FRAMES_PER_SEC = 30;
/** More marks than this would colour the whole figure. */
const MARKED_MUSCLES = 3;
const MARGIN_CM = 4;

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
function stageFor({ view }: Figure, shapes: readonly Shape[]): Picture {
  let [left, right, top, bottom] = [Infinity, -Infinity, 0, 0];
  for (const { x, y, radius } of shapes.flatMap(({ circles }) => circles)) {
    [left, right] = [Math.min(left, x - radius), Math.max(right, x + radius)];
    [top, bottom] = [Math.min(top, y - radius), Math.max(bottom, y + radius)];
  }
  const depth = Math.round(Math.max(bottom + 2, 60 * sin(view.upDeg)));
  const half = Math.round(Math.max((right - left) / 2 + 6, 45));
  const x = Math.round((left + right) / 2) - half;
  const y = Math.round(Math.min(top, -depth)) - MARGIN_CM;
  const round = Math.min(depth, 14);
  const corners = [x + round, x + 2 * half - round].flatMap((cornerX) =>
    [round - depth, depth - round].map((cornerY) => ({ x: cornerX, y: cornerY, radius: round })),
  );
  return {
    viewBox: `${x} ${y} ${2 * half} ${depth - y}`,
    layers: [{ ink: 'floor', path: outline(corners) }],
  };
}

function onStage(stage: Picture, shapes: readonly Shape[]): Picture {
  return { viewBox: stage.viewBox, layers: [...stage.layers, ...layersOf(shapes)] };
}

/** The one pose that stands for the exercise in a list. Only the main muscle is marked. */
export function stillOf(figure: Figure, muscles: readonly Muscle[]): Picture {
  const shapes = sceneAt(figure, muscles.slice(0, 1), { progress: figure.knownByStart ? 0 : 1 });
  return onStage(stageFor(figure, shapes), shapes);
}

/** One loop of the exercise. Each frame is worked out when it is first asked for. */
export function filmOf(figure: Figure, muscles: readonly Muscle[]): Film {
  const scene = (moment: Moment): Shape[] => sceneAt(figure, muscles.slice(0, MARKED_MUSCLES), moment);
  const extremes = [0, 0.25, 0.5, 0.75, 1].flatMap((progress) => scene({ progress }));
  const stage = stageFor(
    figure,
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
