const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@formatjs',
  'i18n-js',
  'make-plural',
];

function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch,
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/server/'],
    modulePathIgnorePatterns: ['<rootDir>/server/.venv/'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // Jest's default leaves one core idle, which is half of a two-core machine.
  maxWorkers: 2,
  // A file's first screen test also transforms the modules that React Native loads lazily.
  testTimeout: 60_000,
  projects: [
    createProject('ios', ['<rootDir>/**/*.test.js']),
    // Only screens, components and device services can differ between the platforms.
    createProject('android', ['<rootDir>/{screens,components,services}/**/*.test.js']),
  ],
};
