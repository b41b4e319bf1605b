// Every test runs once as iOS and once as Android.
const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const { watchPlugins, ...rest } = preset;
  return {
    ...rest,
    displayName: platform,
    // As in metro.config.js.
    moduleNameMapper: {
      '^react-native-vector-icons/.*': '@react-native-vector-icons/material-design-icons',
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src/index.tsx',
      ...preset.moduleNameMapper,
    },
    testMatch: ['<rootDir>/src/**/__tests__/**/*.test.ts?(x)'],
    setupFiles: [...preset.setupFiles, '<rootDir>/testing/hermes.js', '<rootDir>/testing/setup.js'],
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('.pnpm|', '.pnpm|@shopify/flash-list|color|'),
    ),
  };
};

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
