const { compilerOptions } = require('./tsconfig.json');

const aliasMapper = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [path]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    path.replace('./', '<rootDir>/').replace('*', '$1'),
  ]),
);

// Packages that are published as untranspiled source or as ES modules only.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@?expo',
  '@shopify/flash-list',
  '@freakycoder',
  'fast-check',
  'pure-rand',
  'convert/',
  'jose/',
];

const commonConfig = {
  // The exports of `convert` have no "require" condition.
  moduleNameMapper: { ...aliasMapper, '^convert$': '<rootDir>/node_modules/convert/dist/index.js' },
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?(functions/)?(lib|dist)/'],
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

function createNodeProject(displayName, testMatch) {
  return {
    ...commonConfig,
    displayName,
    testMatch,
    testEnvironment: 'node',
    transform: { '\\.m?[jt]s$': ['babel-jest', { caller: { name: 'metro', platform: 'ios', isServer: true } }] },
  };
}

function createNativeProject(platform, testMatch) {
  return {
    ...commonConfig,
    displayName: platform,
    testMatch,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/tests/support/native-environment.js',
    resolver: 'react-native-reanimated/jest/resolver',
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
      '\\.mjs$': 'babel-jest',
    },
    moduleNameMapper: {
      ...commonConfig.moduleNameMapper,
      '^@firebase/auth$': '<rootDir>/node_modules/@firebase/auth/dist/rn/index.js',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/native-setup.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: [
    createNodeProject('unit', [
      '<rootDir>/{src,functions,dev,benchmarks}/**/__tests__/*.test.ts',
      '<rootDir>/tests/config/*.test.ts',
    ]),
    createNodeProject('emulator', ['<rootDir>/tests/{sync,rules,functions}/*.test.ts']),
    createNativeProject('ios', ['<rootDir>/tests/acceptance/*.test.tsx', '<rootDir>/src/**/__tests__/*.test.tsx']),
    createNativeProject('android', ['<rootDir>/tests/acceptance/*.test.tsx']),
  ],
};
