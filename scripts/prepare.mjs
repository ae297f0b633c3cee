// npm runs this when it packs the project, when it installs it from a git URL, and after an install in a
// checkout. Only the first two need the build.
import { execSync } from 'node:child_process';

const isOwnInstall =
  ['ci', 'install'].includes(process.env.npm_command) && process.env.INIT_CWD === process.cwd();

if (!isOwnInstall) execSync('npm run build', { stdio: ['ignore', 2, 2] });
