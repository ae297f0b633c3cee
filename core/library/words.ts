/** Shorthand and other spellings, each with the words that the catalogue uses. Plurals are dealt with separately. */
const SPELLINGS = new Map<string, string[]>(
  Object.entries({
    db: ['dumbbell'],
    dumbell: ['dumbbell'],
    dumbel: ['dumbbell'],
    bb: ['barbell'],
    barbel: ['barbell'],
    bw: ['bodyweight'],
    rdl: ['romanian', 'deadlift'],
    ohp: ['overhead', 'press'],
    single: ['one'],
    '1': ['one'],
    flye: ['fly'],
    flie: ['fly'],
    carrie: ['carry'],
    calve: ['calf'],
    abductor: ['abduction'],
    adductor: ['adduction'],
    banded: ['band'],
    inclined: ['incline'],
    pause: ['paused'],
    pullup: ['pull', 'up'],
    chinup: ['chin', 'up'],
    pushup: ['push', 'up'],
    pressup: ['press', 'up'],
    situp: ['sit', 'up'],
    stepup: ['step', 'up'],
    pulldown: ['pull', 'down'],
    pushdown: ['push', 'down'],
    pressdown: ['push', 'down'],
    pullover: ['pull', 'over'],
    kickback: ['kick', 'back'],
    bentover: ['bent', 'over'],
    facepull: ['face', 'pull'],
    deadbug: ['dead', 'bug'],
    benchpress: ['bench', 'press'],
    skullcrusher: ['skull', 'crusher'],
    woodchop: ['wood', 'chop'],
    tbar: ['t', 'bar'],
  }),
);

/** Spaces and punctuation. Anything else is part of a word, whatever its alphabet. */
const SEPARATORS = /[\s!-/:-@[-`{-~°\u2000-\u206f]+/;

function singular(word: string): string {
  if (!word.endsWith('s')) return word;
  return word.replace(/(ss|ch|sh)es$/, '$1').replace(/([^s])s$/, '$1');
}

/** A text's words as they were typed, less case, accents and punctuation. */
export function plainWords(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '');
  return plain.split(SEPARATORS).filter(Boolean);
}

/** One spelling for each way of writing a plain word, so that "pullups" and "pull up" compare equal. */
export function standardWords(word: string): string[] {
  const one = singular(word);
  return SPELLINGS.get(one) ?? [one];
}
