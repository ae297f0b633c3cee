/** The whole file cannot be used. The message says why and what to do, and is fit to show. */
export class FileRefusal extends Error {}

const MAX_CSV_MB = 50;
export const MB = 1024 * 1024;

const SAVE_AS_CSV = 'Save it as "CSV UTF-8" and choose that file.';
const SPREADSHEET = /\.(xls[xmb]?|ods|numbers)$/i;
const OTHER_KIND = /\.(pdf|docx?|zip|gz|jpe?g|png|heic|gif|webp|mp4|mov|mp3|db|sqlite|fitnotes)$/i;

/** Judges a file by its name and size, so that nothing is read of one that cannot be used. */
export function checkCsvFile(name: string, sizeBytes: number): void {
  if (sizeBytes > MAX_CSV_MB * MB) {
    throw new FileRefusal(`This file is over ${MAX_CSV_MB} MB. Split it into smaller files.`);
  }
  if (SPREADSHEET.test(name)) throw new FileRefusal(`This is a spreadsheet's own file. ${SAVE_AS_CSV}`);
  const kind = OTHER_KIND.exec(name)?.[0];
  if (kind) throw new FileRefusal(`This is a ${kind} file. Choose the CSV file that your app exports.`);
}

export function notUtf8(where: string): FileRefusal {
  return new FileRefusal(`${where} is not UTF-8 text. ${SAVE_AS_CSV}`);
}
