// npm run simulate:sync -- [number of seeds] [first seed]
import { simulateSync } from './run';

const [seeds = 1000, firstSeed = 1] = process.argv.slice(2).map(Number);
if (!(Number.isInteger(seeds) && seeds > 0 && Number.isInteger(firstSeed))) {
  console.error('Usage: npm run simulate:sync -- [number of seeds] [first seed]');
  process.exit(2);
}

void simulateSync(firstSeed, seeds).then(({ failures, events }) => {
  console.table(events);
  for (const { seed, error } of failures) console.error(`Seed ${seed}: ${error.message.split('\n')[0]}`);
  if (seeds === 1 && failures[0]) console.error(failures[0].error);
  console.log(`${seeds - failures.length} of ${seeds} seeds converged with nothing lost.`);
  process.exitCode = failures.length > 0 ? 1 : 0;
});
