const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

// A directory of src/ may import from its own layer and from the layers after it.
const LAYERS = [
  ["navigation", "screens"],
  ["components", "styles"],
  ["store"],
  ["sync"],
  ["lib", "domain"],
  ["platform"],
];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toSourcePaths(layer),
    from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
    message: "Imports point one way: screens, components, store, sync, lib and domain.",
  })),
  {
    target: [...toSourcePaths(LAYERS.slice(0, -1).flat()), "./App.js"],
    from: "./src/platform",
    message: "Only index.js and dev/ import src/platform/; use the `services` object.",
  },
  { target: "./src/domain", from: "./src/lib/api", message: "src/domain/ performs no I/O." },
  {
    target: ["./src", "./App.js", "./index.js"],
    from: ["./dev", "./tests", "./e2e"],
    message: "Production code must not import development code.",
  },
];

const PLATFORM_RESTRICTIONS = [
  {
    selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
    message: "Browser stand-ins belong in dev/ and arrive through `services`.",
  },
  {
    selector: "MemberExpression[object.name='Alert']",
    message: "Alert is a no-op in the browser preview; use a dialog component.",
  },
];

const COLOUR_RESTRICTION = {
  selector: "Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\(|(white|black)$)/i]",
  message: "Colour literals belong in src/styles/theme.js.",
};

module.exports = defineConfig([
  globalIgnores([
    "**/.expo/",
    "**/dist/",
    "android/",
    "coverage/",
    "dev/.data/",
    "ios/",
    "playwright-report/",
    "server/",
    "src/lib/api/schema.d.ts",
    "test-results/",
  ]),
  expoConfig,
  {
    rules: {
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: IMPORT_ZONES }],
      // These three parse every imported package and dominate the run time; Metro and Jest
      // report the same faults.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["src/**/*.{js,jsx}", "App.js", "index.js"],
    rules: { "no-restricted-syntax": ["error", ...PLATFORM_RESTRICTIONS, COLOUR_RESTRICTION] },
  },
  {
    files: ["src/styles/theme.js"],
    rules: { "no-restricted-syntax": ["error", ...PLATFORM_RESTRICTIONS] },
  },
  {
    files: ["src/domain/**/*.js"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(react|@react|expo|@expo|axios|zustand)",
              message: "src/domain/ imports no React and performs no I/O.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["*.config.js", "{benchmarks,dev,e2e,plugins,tests}/**/*.{js,jsx}"],
    languageOptions: { globals: globals.node },
  },
  { files: ["tests/**/*.{js,jsx}"], languageOptions: { globals: globals.jest } },
  {
    // A Playwright fixture must destructure its first parameter, and its `use` is not React's hook.
    files: ["e2e/**/*.js"],
    rules: { "no-empty-pattern": "off", "react-hooks/rules-of-hooks": "off" },
  },
]);
