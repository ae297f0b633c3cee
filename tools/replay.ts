import { createInterface } from 'node:readline';

import { openReplay } from './replay/answer';

async function main(): Promise<void> {
  const answer = openReplay();
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    // Trimming also drops a byte order mark.
    const request = line.trim();
    if (request) console.log(JSON.stringify(await answer(request)));
  }
}

void main();
