import { parseDecimal } from '../input/number';
import { MAX_WEIGHT_KG, type Units } from '../model/vocabulary';
import { fromKg } from '../weights/units';

type Parsed =
  { readonly ok: true; readonly weights: number[] } | { readonly ok: false; readonly message: string };

const LIGHTEST = 0.25;
const UNIT_WORDS: Readonly<Record<Units, RegExp>> = { kg: /(kg|kilo(gram)?)s?,?/gi, lb: /(lb|pound)s?,?/gi };
/** A comma parts two weights for certain only when it is not between two digits. */
const SEPARATORS = /\band\b|[\s;]|,(?!\d)/i;
/** "7,5", "1,25" and "3,75", but not "20,25". */
const DECIMAL_COMMA = /^(\d+,5|\d*[1-46-9],[27]5|0,[27]5)$/;

function isSorted(values: readonly number[]): boolean {
  const steps = values.slice(1).map((value, index) => value - (values[index] ?? 0));
  return steps.every((step) => step >= 0) || steps.every((step) => step <= 0);
}

/** The numbers in a run of text without spaces, or undefined when its commas can be read in two ways. */
function numbersIn(word: string): string[] | undefined {
  const parts = word.split(',');
  if (parts.length === 1 || DECIMAL_COMMA.test(word)) return [word];
  return word.includes('.') || (parts.length > 2 && isSorted(parts.map(Number))) ? parts : undefined;
}

/** Reads a typed or pasted list such as "4, 8, 12", "2,5 5 7,5" or "10kg and 12kg". Blank text is an empty list. */
export function parseWeights(text: string, units: Units): Parsed {
  const other = units === 'kg' ? 'lb' : 'kg';
  if (text.search(UNIT_WORDS[other]) >= 0) {
    return {
      ok: false,
      message: `These weights are in ${units}. Choose ${other} above to list them in ${other}.`,
    };
  }
  const heaviest = Math.floor(fromKg(MAX_WEIGHT_KG, units));
  const weights: number[] = [];
  for (const word of text.replace(UNIT_WORDS[units], ' ').split(SEPARATORS).filter(Boolean)) {
    const numbers = numbersIn(word);
    if (!numbers) {
      return {
        ok: false,
        message: `“${word}” can be read in two ways. Use a dot for decimals and a space between weights.`,
      };
    }
    for (const number of numbers) {
      const parsed = parseDecimal(number);
      if (!parsed.ok) return { ok: false, message: `“${number}”: ${parsed.message}` };
      if (parsed.value < LIGHTEST || parsed.value > heaviest) {
        return {
          ok: false,
          message: `“${number}”: enter a weight from ${LIGHTEST} to ${heaviest} ${units}.`,
        };
      }
      weights.push(parsed.value);
    }
  }
  return { ok: true, weights };
}
