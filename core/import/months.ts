// Hevy and spreadsheets write months in the device's language.
const LANGUAGES = ['en', 'de', 'fr', 'es', 'it', 'pt', 'nl', 'sv', 'da', 'nb', 'pl', 'tr', 'ru'];

const namesByLanguage = new Map<string, string[][]>();

function monthNames(language: string): string[][] {
  let names = namesByLanguage.get(language);
  if (!names) {
    const formats = (['long', 'short'] as const).map(
      (month) => new Intl.DateTimeFormat(language, { month, day: 'numeric' }),
    );
    names = Array.from({ length: 12 }, (_, month) =>
      formats.flatMap((format) => wordsIn(format.format(new Date(2000, month, 15)))),
    );
    namesByLanguage.set(language, names);
  }
  return names;
}

/** The words of three letters or more, which leaves out the "de" of "8 de marzo". */
export function wordsIn(text: string): string[] {
  return text.toLowerCase().match(/[^\d\s.,/:-]{3,}/g) ?? [];
}

/** From 1 to 12, for a month's name or its start. */
export function monthNamed(word: string): number | undefined {
  for (const language of LANGUAGES) {
    const index = monthNames(language).findIndex((names) => names.some((name) => name.startsWith(word)));
    if (index !== -1) return index + 1;
  }
  return undefined;
}
