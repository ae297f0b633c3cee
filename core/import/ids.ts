// Ids follow from what the file says, so two phones that import it write the same records.

export const IMPORT_PREFIX = 'import:';
export const NAME_KEY_LENGTH = 14;

/** FNV-1a, in base 36. */
function hash(text: string, seed: number): string {
  let value = seed;
  for (let at = 0; at < text.length; at++) value = Math.imul(value ^ text.charCodeAt(at), 0x01000193);
  return (value >>> 0).toString(36).padStart(NAME_KEY_LENGTH / 2, '0');
}

/** Stands for an exercise's name in an id, which allows only a few characters. */
export function nameKeyOf(name: string): string {
  const text = name.toLowerCase();
  return hash(text, 0x811c9dc5) + hash([...text].reverse().join(''), 0x9e3779b9);
}

/** To the minute, since a spreadsheet drops the seconds. */
export function minuteOf(ms: number): number {
  return Math.floor(ms / 60_000);
}

/** `earlier` counts the file's sessions that began in the same minute before this one. */
export function sessionIdFor(wallMs: number, earlier: number): string {
  return `${IMPORT_PREFIX}${minuteOf(wallMs).toString(36)}${earlier > 0 ? `.${earlier}` : ''}`;
}

/** It ends in the name's key, so the next import can see where that name landed. */
export function liftIdFor(sessionId: string, order: number, nameKey: string): string {
  return `${sessionId}:${order}:${nameKey}`;
}
