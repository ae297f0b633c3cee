export type Parsed =
  { readonly ok: true; readonly value: number } | { readonly ok: false; readonly message: string };

export function refused(message: string): Parsed {
  return { ok: false, message };
}

/** Full-width, Arabic and Persian keypads have digits and decimal marks of their own. */
export function inPlainDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066B/g, '.');
}

/** Reads a number that is not negative, with a decimal comma or dot. */
export function parseDecimal(typed: string): Parsed {
  const text = inPlainDigits(typed).trim();
  if (text === '') return refused('Enter a number.');
  if (/^[-\u2212]/.test(text)) return refused('It cannot be negative.');
  if (!/^[\d.,]+$/.test(text) || !/\d/.test(text)) return refused('Use digits only.');
  if (/[.,].*[.,]/.test(text)) return refused('Use one decimal mark at most.');
  const value = Number(text.replace(',', '.'));
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
    return refused(`${text} could mean ${value} or ${text.replace(/[.,]/, '')}. Use two decimals at most.`);
  }
  return { ok: true, value };
}
