// Metro selects this profile itself. Without it, Jest would also compile classes and async
// functions, which Hermes runs natively.
const TEST_OPTIONS = { unstable_transformProfile: 'hermes-stable' };
const LIBRARY_OPTIONS = { ...TEST_OPTIONS, lazyImports: () => true };

const TEST_CONFIG = {
  presets: [['babel-preset-expo', TEST_OPTIONS]],
  overrides: [
    {
      // The index of each UI library imports hundreds of modules that no test uses.
      test: /node_modules[\\/](react-native|@gorhom|@shopify)/,
      presets: [['babel-preset-expo', LIBRARY_OPTIONS]],
    },
    {
      // Jest has no UI thread, so Reanimated's own functions need not be compiled to worklets.
      test: './node_modules/react-native-reanimated',
      presets: [['babel-preset-expo', { ...LIBRARY_OPTIONS, reanimated: false }]],
    },
  ],
};

// Metro loads this file without a filename, with which Babel rejects a pattern in `overrides`.
module.exports = (api) => (api.env('test') ? TEST_CONFIG : { presets: ['babel-preset-expo'] });
