function projectFor(platform) {
  // Watch plugins belong to a whole run, not to a project.
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    rootDir: __dirname,
    testEnvironment: '<rootDir>/test/harness/environment.ts',
    setupFilesAfterEnv: ['<rootDir>/test/harness/native-modules.ts'],
    resolver: '<rootDir>/test/harness/resolver.js',
    modulePathIgnorePatterns: ['<rootDir>/(dist|ios|android)/'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/harness/no-styles.ts',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      '^@/(.*)$': '<rootDir>/$1',
      ...preset.moduleNameMapper,
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(uuid|gifted-charts-core|@gorhom|nativewind|'),
    ),
  };
}

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 240_000 };
