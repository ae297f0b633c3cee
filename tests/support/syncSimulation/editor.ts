import { loadTrainingState } from '@/services/training/state';

import { areRelated, EDITS } from '../edits/all';
import type { Chance } from './chance';

/** Makes edits that are unrelated to each other, each once and on whichever phone is in hand. */
export function simulatedEditor(chance: Chance, count: (event: string) => void) {
  const tried = [];
  /** Those that the app said were saved. */
  const meant = [];
  async function act(db) {
    const edit = chance.pick(EDITS.filter((next) => !tried.some((other) => areRelated(next, other))));
    if (!edit || !chance.percent(25)) return;
    // The edits are written for the four-day split, so a phone that has left it makes no more.
    if ((await loadTrainingState(db)).plan.templates.length !== 4) return;
    tried.push(edit);
    await edit.make(db);
    meant.push(edit);
    count('edit');
  }
  return { act, meant };
}
