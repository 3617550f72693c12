const UNTRANSPILED_PACKAGES = [
  '@exodus',
  '@gorhom',
  '@react-native',
  '@react-native-community',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'react-error-boundary',
  'react-native(-[a-z-]+)?',
  'standard-navigation',
];

const sharedConfig = {
  preset: '@react-native/jest-preset',
  resolver: '<rootDir>/test/support/resolver.js',
  transform: { '\\.m?[jt]sx?$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
};

function createIntegrationProject(platform) {
  const otherPlatform = platform === 'ios' ? 'android' : 'ios';
  return {
    ...sharedConfig,
    displayName: platform,
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    testMatch: ['<rootDir>/test/integration/**/*.test.ts?(x)'],
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.`],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupIntegration.js'],
  };
}

module.exports = {
  // With a cold cache, the first test of a file also waits for Babel to transform React Native.
  testTimeout: 120_000,
  projects: [
    { ...sharedConfig, displayName: 'unit', testMatch: ['<rootDir>/test/unit/**/*.test.ts?(x)'] },
    createIntegrationProject('ios'),
    createIntegrationProject('android'),
  ],
};
