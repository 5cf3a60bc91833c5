const ES_MODULE_PACKAGES = '@noble|@scure|env-paths';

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

export default { projects: [node], testTimeout: 60_000 };
