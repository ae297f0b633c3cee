import type { Exercise } from '../model/exercise';
import { TEXTS } from './guides/texts';

export type Guide = Pick<Exercise, 'cues' | 'mistake'>;

/**
 * How to do an exercise. A downloaded catalogue carries its own cues. The bundled ones are kept apart from the
 * exercises, so that a launch does not pay for them. The user's own exercise has none.
 */
export function guideFor({ id, cues, mistake }: Exercise): Guide {
  return cues.length > 0 ? { cues, mistake } : { cues: TEXTS[id] ?? [] };
}
