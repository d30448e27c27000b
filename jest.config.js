// Node runs this code as written, so only the module syntax is transformed.
const MODULE_TRANSFORM = {
  '\\.js$': [
    'babel-jest',
    { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
  ],
};

function createNodeProject(name) {
  return {
    displayName: name,
    testEnvironment: 'node',
    testMatch: [`<rootDir>/test/${name}/**/*.test.js`],
    transform: MODULE_TRANSFORM,
    // A global lookup is slow in Jest's sandbox, and audio analysis calls Math in every loop.
    sandboxInjectedGlobals: ['Math'],
  };
}

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/screens/**/*.test.js'],
    // The plug-in exists only on Apple's platforms.
    testPathIgnorePatterns: platform === 'ios' ? [] : ['\\.ios\\.test\\.js$'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpScreenTests.js'],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

export default {
  // The default leaves one core idle, which halves the speed on a two-core machine.
  maxWorkers: '100%',
  // With an empty cache, the first screen test also waits for Babel to transform React Native.
  testTimeout: 180000,
  projects: [
    createNodeProject('unit'),
    createNodeProject('engine'),
    createNodeProject('project'),
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
