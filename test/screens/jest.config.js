const APP_DIRECTORY = `${import.meta.dirname}/../../apps/mobile`;

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: `${import.meta.dirname}/../..`,
    roots: ['test/screens'],
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/screens/support/native-mocks.ts'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          configFile: `${APP_DIRECTORY}/babel.config.js`,
          caller: { name: 'metro', bundler: 'metro', platform },
        },
      ],
    },
    moduleNameMapper: {
      '^@/(.*)$': `${APP_DIRECTORY}/src/$1`,
      '^@assets/(.*)$': `${APP_DIRECTORY}/assets/$1`,
    },
  };
}

export default { projects: [createProject('ios'), createProject('android')], testTimeout: 180_000 };
