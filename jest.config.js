const path = require("node:path");

const SOURCE_ROOTS = ["<rootDir>/apps/mobile", "<rootDir>/packages", "<rootDir>/dev"];

// Prefixes of the packages that publish ES modules or uncompiled React Native source.
const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@gluestack",
  "@legendapp",
  "@shopify/flash-list",
  "uuid",
];

const transformIgnorePatterns = [
  `/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`,
  // These two are part of the transformer itself.
  "/node_modules/react-native-reanimated/plugin/",
  "/node_modules/@react-native/babel-preset/",
];

const nodeProject = {
  testEnvironment: "node",
  testMatch: ["**/*.test.ts"],
  transform: { "\\.[jt]sx?$": ["babel-jest", { presets: ["babel-preset-expo"] }] },
  transformIgnorePatterns,
};

function createNativeProject(platform) {
  const lucideDirectory = path.dirname(require.resolve("lucide-react-native"));
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: SOURCE_ROOTS,
    testMatch: ["**/*.test.tsx"],
    transformIgnorePatterns,
    resolver: "react-native-reanimated/jest/resolver",
    moduleNameMapper: {
      "^lucide-react-native$": require.resolve("lucide-react-native"),
      "^lucide-react-native/icons/(.*)$": `${lucideDirectory}/icons/$1.js`,
    },
    setupFiles: ["react-native-gesture-handler/jestSetup", "@shopify/flash-list/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/tests/support/nativeSetup.ts"],
  };
}

/** @type {import("jest").Config} */
module.exports = {
  // The first test of a file also compiles the screens that it loads.
  testTimeout: 120_000,
  // React Native test environments accumulate in a worker, which would reach the heap limit.
  workerIdleMemoryLimit: "1500MB",
  // Freeing such a heap takes longer than the default of 500 ms on a busy machine.
  workerGracefulExitTimeout: 10_000,
  projects: [
    { ...nodeProject, displayName: "unit", roots: SOURCE_ROOTS },
    createNativeProject("ios"),
    createNativeProject("android"),
    {
      ...nodeProject,
      displayName: "server",
      roots: ["<rootDir>/tests"],
      globalSetup: "<rootDir>/tests/support/buildServer.ts",
    },
  ],
};
