const BABEL_TRANSFORM = {
  '\\.js$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }],
};

function createNodeProject(name) {
  return {
    displayName: name,
    testEnvironment: 'node',
    testMatch: [`<rootDir>/test/${name}/**/*.test.js`],
    transform: BABEL_TRANSFORM,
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
  testTimeout: 60000,
  projects: [
    createNodeProject('unit'),
    createNodeProject('engine'),
    createNodeProject('project'),
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
