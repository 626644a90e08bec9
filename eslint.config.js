const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A layer may import only from the layers after it. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['controllers'],
  ['store'],
  ['services'],
  ['modules'],
  ['domain'],
  ['constants', 'utils'],
];
const PRODUCTION_DIRECTORIES = LAYERS.flat();

const LAYER_ZONES = LAYERS.slice(1).map((directories, index) => ({
  target: directories,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'A layer imports only from the layers below it. See LAYERS in eslint.config.js.',
}));

const PRODUCTION_ZONE = {
  target: [...PRODUCTION_DIRECTORIES, 'index.ts'],
  from: ['dev', 'test', 'bench', 'scripts'],
  message: 'Production code must not import development code.',
};

const DOMAIN_ZONE = {
  target: 'domain',
  from: ['constants', 'utils'],
  message: 'domain/ imports only zod/v3 and date-fns.',
};

const BARREL_IMPORTS = [
  { name: 'date-fns', message: 'Import by subpath, such as date-fns/addDays.', allowTypeImports: true },
  { name: 'date-fns/locale', message: 'Import one locale by subpath.', allowTypeImports: true },
  { name: '@expo/vector-icons', message: 'Use components/ui/icon: the barrel bundles every icon font.' },
  { name: 'zod', message: 'Import zod/v3, which compiles to less bytecode.' },
];

const ADAPTER_IMPORTS = {
  regex: '^(@|\\.\\.)/services/',
  allowTypeImports: true,
  message: 'Use `import type`: adapters are injected through createRuntime(services).',
};

const REACT_IMPORTS = {
  regex: '^react(-native)?$',
  message: 'Controllers and stores also run headless, and reach the platform through services.',
};

const NON_DOMAIN_IMPORTS = {
  regex: '^(?!\\.|@/domain/|zod/v3$|date-fns(/|$))',
  message: 'domain/ imports only zod/v3 and date-fns.',
};

const NODE_GLOBALS = ['__dirname', '__filename', 'Buffer'];
const JEST_GLOBALS = [
  'afterAll',
  'afterEach',
  'beforeAll',
  'beforeEach',
  'describe',
  'expect',
  'it',
  'jest',
  'test',
];

function toGlobals(names) {
  return Object.fromEntries(names.map((name) => [name, 'readonly']));
}

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns }] };
}

module.exports = defineConfig([
  globalIgnores(['android/', 'build/', '**/dist/', '**/.expo/']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...LAYER_ZONES, PRODUCTION_ZONE, DOMAIN_ZONE] },
      ],
      ...restrictImports(),
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: ['{app,components,hooks}/**/*.{ts,tsx}'], rules: restrictImports(ADAPTER_IMPORTS) },
  { files: ['{controllers,store}/**/*.ts'], rules: restrictImports(ADAPTER_IMPORTS, REACT_IMPORTS) },
  // The entry requires the app root lazily, so that a headless start evaluates no screen.
  { files: ['index.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  // React Navigation's types are registered by extending an interface.
  { files: ['app/routes.ts'], rules: { '@typescript-eslint/no-empty-object-type': 'off' } },
  { files: ['domain/**/*.ts'], rules: restrictImports(NON_DOMAIN_IMPORTS) },
  { files: ['**/*.{js,jsx,mjs}'], languageOptions: { globals: toGlobals(NODE_GLOBALS) } },
  {
    files: ['{test,bench}/**/*.{js,jsx}'],
    ignores: ['test/browser/**'],
    languageOptions: { globals: toGlobals(JEST_GLOBALS) },
  },
]);
