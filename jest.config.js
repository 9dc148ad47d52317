// Packages that ship only as ES modules, which Jest must pass through Babel.
const esmOnly = ['jose', 'cookie'];

module.exports = {
  testEnvironment: 'node',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.ts'],
  testTimeout: 60000,
  moduleNameMapper: {'^@/(.*)$': '<rootDir>/src/$1', '^@core/(.*)$': '<rootDir>/core/$1'},
  transform: {
    '\\.m?[jt]s$': [
      'babel-jest',
      {configFile: false, presets: [['@babel/preset-env', {targets: {node: 'current'}}], '@babel/preset-typescript']},
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${esmOnly.join('|')})/)`],
};
