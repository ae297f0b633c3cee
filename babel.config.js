// React Compiler would keep the clock's first reading for ever.
const sources = (file) => !/node_modules|utils.now\.ts$/.test(file);

module.exports = (api) => {
  api.cache(true);
  return { presets: [['babel-preset-expo', { 'react-compiler': { sources } }]] };
};
