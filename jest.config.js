const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' };
const roots = ['<rootDir>/src', '<rootDir>/test'];

const untranspiledPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'chroma-js',
];

function createPlatformProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots,
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/nativeModules.ts'],
    moduleNameMapper: { ...moduleNameMapper, '^axios$': require.resolve('axios') },
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${untranspiledPackages.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Each screen suite leaves its module registry in memory, so a worker restarts past this size.
  workerIdleMemoryLimit: '1.5GB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      roots,
      testMatch: ['**/*.test.ts'],
      moduleNameMapper,
    },
    createPlatformProject('android'),
    createPlatformProject('ios'),
  ],
};
