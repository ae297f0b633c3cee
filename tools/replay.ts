import { createInterface } from 'node:readline';

import { openReplay } from './replay/answer';

const answer = openReplay();

createInterface({ input: process.stdin, crlfDelay: Infinity }).on('line', (line) => {
  // Trimming also drops a byte order mark.
  const request = line.trim();
  if (request) console.log(JSON.stringify(answer(request)));
});
