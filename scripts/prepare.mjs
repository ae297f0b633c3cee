// npm runs this after every install in a checkout, and in the temporary clone that it makes to install from a
// git URL. It packs that clone without running `prepack`, so that is run from here.
import { execSync } from 'node:child_process';

const { env } = process;
const isOwnInstall = ['ci', 'install'].includes(env.npm_command) && env.INIT_CWD === process.cwd();
const isTemporaryClone = Boolean(env._PACOTE_NO_PREPARE_);

// Without the flag, npm links the command to its temporary clone and then deletes the clone.
if (isTemporaryClone && env.npm_config_global === 'true' && env.npm_config_install_links !== 'true') {
  console.error('A global install from a git URL needs one more flag: npm install -g --install-links <url>');
  process.exit(1);
}
if (isTemporaryClone) execSync('npm run prepack', { stdio: ['ignore', 2, 2] });
else if (!isOwnInstall) execSync('npm run build', { stdio: ['ignore', 2, 2] });
