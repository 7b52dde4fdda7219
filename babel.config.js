// Metro selects this profile itself. Without it, Jest would also compile classes and async
// functions, which Hermes runs natively.
const TEST_OPTIONS = { unstable_transformProfile: 'hermes-stable' };

function createTestConfig(options) {
  return { test: { presets: [['babel-preset-expo', { ...TEST_OPTIONS, ...options }]] } };
}

module.exports = {
  presets: ['babel-preset-expo'],
  env: createTestConfig(),
  overrides: [
    {
      // The index of each UI library imports hundreds of modules that no test uses.
      test: /node_modules[\\/](react-native|@gorhom|@shopify)/,
      env: createTestConfig({ lazyImports: () => true }),
    },
  ],
};
