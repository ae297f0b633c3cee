// npm runs this when it packs the project, when it installs it from a git URL, and after an install in a
// checkout. Only the first two need the build.
import { execSync } from 'node:child_process';

const { env } = process;
const isOwnInstall = ['ci', 'install'].includes(env.npm_command) && env.INIT_CWD === process.cwd();

// Without the flag, npm links the command to its temporary clone and then deletes the clone.
if (env._PACOTE_NO_PREPARE_ && env.npm_config_global === 'true' && env.npm_config_install_links !== 'true') {
  console.error('A global install from a git URL needs one more flag: npm install -g --install-links <url>');
  process.exit(1);
}
if (!isOwnInstall) execSync('npm run build', { stdio: ['ignore', 2, 2] });
