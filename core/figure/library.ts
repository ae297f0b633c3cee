import type { Exercise } from '../model/exercise';
import { FIGURES } from './figures';
import { filmOf, stillOf, type Film, type Picture } from './picture';

const byId = new Map(Object.entries(FIGURES));

/** Null for an exercise with no figure, such as one from a newer catalogue. */
export function stillFor({ id, muscles }: Exercise): Picture | null {
  const figure = byId.get(id);
  return figure ? stillOf(figure, muscles) : null;
}

export function filmFor({ id, muscles }: Exercise): Film | null {
  const figure = byId.get(id);
  return figure ? filmOf(figure, muscles) : null;
}
