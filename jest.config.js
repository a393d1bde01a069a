// Babel takes over a minute to transform the dependencies into an empty cache. SWC takes seconds, so
// it transforms the packages that are published without Flow or TypeScript.
const SWC_PACKAGES = [
  '@formatjs',
  '@react-navigation',
  'i18n-js',
  'make-plural',
  'react-native-animatable',
  'react-native-gesture-handler',
  'react-native-modal',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'standard-navigation',
];
const BABEL_PACKAGES = ['react-native', '@react-native', 'expo', '@expo'];
const SWC_TRANSFORMER = [
  '@swc/jest',
  {
    // A test file then loads only those of a package's modules that it uses.
    module: { type: 'commonjs', lazy: { patterns: ['.*'] } },
    jsc: {
      parser: { syntax: 'ecmascript', jsx: true },
      transform: { react: { runtime: 'automatic' } },
    },
  },
];

// Their modules import nothing from React Native, so their tests need no platform preset.
const PLAIN_DIRECTORIES = ['locales', 'styles', 'utils'];

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/server/.venv/'],
  transformIgnorePatterns: [
    `/node_modules/(?!${[...SWC_PACKAGES, ...BABEL_PACKAGES].join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createPlatformProject(platform, testMatch) {
  return {
    ...sharedOptions,
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch,
    testPathIgnorePatterns: ['/node_modules/', `<rootDir>/(${PLAIN_DIRECTORIES.join('|')})/`],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transform: { [`/node_modules/(${SWC_PACKAGES.join('|')})/.+\\.js$`]: SWC_TRANSFORMER },
  };
}

module.exports = {
  // Jest's default leaves one core idle, which is half of a two-core machine.
  maxWorkers: 2,
  // A file's first screen test also transforms the modules that React Native loads lazily.
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: [`<rootDir>/{${PLAIN_DIRECTORIES}}/**/*.test.js`],
      transform: { '\\.js$': SWC_TRANSFORMER },
    },
    createPlatformProject('ios', ['<rootDir>/**/*.test.js']),
    // Only screens, components and device services can differ between the platforms.
    createPlatformProject('android', ['<rootDir>/{components,screens,services}/**/*.test.js']),
  ],
};
