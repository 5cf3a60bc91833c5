const ES_MODULE_PACKAGES = '@noble|@scure|env-paths';
const REACT_NATIVE_PACKAGES =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@reduxjs|immer|react-redux|standard-navigation';

const node = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/(engine|desktop|storage)/**/*.test.js'],
  transform: {
    '\\.js$': [
      'babel-jest',
      {
        configFile: false,
        plugins: [
          'transform-import-meta',
          '@babel/plugin-transform-dynamic-import',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES})`],
};

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phone/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/nativeLayer.js'],
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES}|${REACT_NATIVE_PACKAGES})`],
});

export default { projects: [node], testTimeout: 60_000 };
