import { killRounds } from './kills';
import { launchServer } from './server';

async function main() {
  const [rounds = 50, seed = 2027] = process.argv.slice(2).map(Number);
  const server = await launchServer();
  try {
    const { kills, ticksSeen, sessions } = await killRounds(server.url, rounds, seed);
    console.log(`${kills} kills, ${sessions} sessions, ${ticksSeen} sets shown as ticked, none lost`);
  } finally {
    await server.dispose();
  }
}

void main();
