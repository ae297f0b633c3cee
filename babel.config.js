// These files re-export a whole library, of which the app uses a small part. Inline requires do not reach such exports.
const BARRELS = /(react-native-web.dist.index|zod.v4.locales.index)\.js$/;
const LAZY_ON_THE_WEB = { web: { lazyImports: () => true, disableImportExportTransform: false } };

module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    overrides: [
      { test: (file = '') => BARRELS.test(file), presets: [['babel-preset-expo', LAZY_ON_THE_WEB]] },
    ],
  };
};
