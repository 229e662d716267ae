const REACT_NATIVE_TESTS = [
  '<rootDir>/**/*.test.tsx',
  '<rootDir>/{components,context,redux,services/device}/**/*.test.ts',
];

// These packages are published as ES modules, or with Flow or JSX syntax.
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@sayem314',
  'react-redux',
  '@reduxjs',
  'immer',
  'flatbush',
  'flatqueue',
  'kdbush',
  'supercluster',
  '@mapbox',
  '@rapideditor',
];

const sharedConfig = {
  transform: {'\\.(m?js|tsx?)$': 'babel-jest'},
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
};

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      setupFilesAfterEnv: ['<rootDir>/test/jest/seedProperties.ts'],
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: [
        '/node_modules/',
        '<rootDir>/(components|context|redux|services/device)/',
      ],
    },
    {
      ...sharedConfig,
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      resolver: '<rootDir>/test/jest/resolver.js',
      testMatch: REACT_NATIVE_TESTS,
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: [
        '<rootDir>/test/jest/seedProperties.ts',
        '<rootDir>/test/jest/setup.ts',
      ],
      moduleNameMapper: {'\\.svg$': '<rootDir>/test/jest/SvgMock.ts'},
    },
  ],
};
