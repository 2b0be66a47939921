const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/native/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/tests/native/setup.ts'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  transformIgnorePatterns: [
    'node_modules/(@babel|react|react-test-renderer|scheduler|zod)/',
  ],
});

export default {
  projects: [project('ios'), project('android')],
  testTimeout: 300_000,
};
