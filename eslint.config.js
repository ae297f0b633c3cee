const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const SHARED = ['constants', 'utils', 'types', 'core'];
const DATA_LAYERS = ['services', 'db'];

/** What each folder may import besides itself. Node-side folders (tools, bench, scripts) are free. */
const ARROWS = {
  app: ['components', 'hooks', 'contexts', ...SHARED],
  components: SHARED,
  // These show the account's live state on several screens, so they subscribe to it themselves.
  'components/account': ['components', 'hooks', 'contexts', ...SHARED],
  // These keep the alert settings of this phone, wherever they are mounted.
  'components/alerts': ['components', 'hooks', ...SHARED],
  // The exercise sheet opens from any screen, and reads its own note.
  'components/exercise': ['components', 'hooks', ...SHARED],
  // The library and the plan's editors open from several screens, and save their own edits.
  'components/library': ['components', 'hooks', ...SHARED],
  'components/plan': ['components', 'hooks', ...SHARED],
  // The parts of the session screen follow the open session themselves, so that a tick redraws few of them.
  'components/session': ['components', 'hooks', ...SHARED],
  // The first fetch's progress shows on several screens, and follows it by itself.
  'components/sync': ['components', 'hooks', ...SHARED],
  hooks: ['contexts', 'services', ...SHARED],
  contexts: ['services', ...SHARED],
  services: ['db', ...SHARED],
  db: ['types', 'core'],
  server: ['core'],
  constants: SHARED,
  utils: SHARED,
  types: SHARED,
  core: [],
};
const FOLDERS = [
  ...Object.keys(ARROWS).filter((folder) => !folder.includes('/')),
  'tools',
  'bench',
  'scripts',
  'tests',
];

/** The layers above may name the shapes that the data layers return, without calling them. */
const namesDataTypes = (folder) => /^(app|components|hooks|contexts)/.test(folder);

const oneWay = ([folder, allowed]) => {
  const patterns = FOLDERS.filter((other) => other !== folder && !allowed.includes(other)).map((other) => ({
    regex: `^(@/|(\\.\\./)+)${other}/`,
    allowTypeImports: namesDataTypes(folder) && DATA_LAYERS.includes(other),
    message: `${folder}/ may not depend on ${other}/.`,
  }));
  if (folder === 'core')
    patterns.push({ regex: '^(?!\\.|@/|zod/|date-fns/|papaparse$)', message: 'core/ stays pure.' });
  if (DATA_LAYERS.includes(folder))
    patterns.push({ regex: '^react$', message: `${folder}/ holds no React.` });
  return {
    files: [`${folder}/**/*.{ts,tsx}`],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
};

module.exports = defineConfig([
  globalIgnores(['dist', '.expo', 'ios', 'android', 'test-results', 'expo-env.d.ts']),
  expo,
  { rules: { 'max-lines': ['error', 300] } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  // fast-check documents a default import.
  {
    files: ['tests/**'],
    rules: { 'import/no-named-as-default': 'off', 'import/no-named-as-default-member': 'off' },
  },
  // Each launch loads the modules afresh, so a screen test can reach them only with require.
  {
    files: ['tests/screens/**', 'tests/support/native/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  ...Object.entries(ARROWS).map(oneWay),
]);
