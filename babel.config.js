/** Jest loads the app again for each test file, which opens only a few of the screens. */
const LAZY_SCREEN_IMPORTS = {
  test: './src/screens',
  presets: [['babel-preset-expo', { lazyImports: (specifier) => specifier.startsWith('.') }]],
};

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  overrides: api.env('test') ? [LAZY_SCREEN_IMPORTS] : [],
});
