import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

// Each layer may import only from the layers after it.
const LAYERS = ['screens', 'components', 'hooks', 'stores', 'domain', 'constants'];
const RELEASE_SOURCES = ['./src', './App.js', './index.js', './modules', './audio-unit'];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((outerLayer) => `./src/${outerLayer}`),
    message: `Imports point one way: ${LAYERS.join(' → ')}.`,
  })),
  {
    target: [...LAYERS.map((layer) => `./src/${layer}`), './App.js'],
    from: ['./src/services', './modules'],
    message: 'Only an entry point creates a service; receive it as an argument.',
  },
  {
    target: './src/services',
    from: ['screens', 'components', 'hooks', 'stores'].map((layer) => `./src/${layer}`),
    message: 'A service may import only domain rules and constants.',
  },
  {
    target: RELEASE_SOURCES,
    from: ['./dev', './test', './scripts', './benchmarks'],
    message: 'Release code must build without development tooling.',
  },
];

export default defineConfig([
  globalIgnores(['android/', '**/build/', 'ios/', '**/.expo/', '**/dist/']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-unused-vars': ['error', { args: 'after-used', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/extensions': ['error', 'always', { ignorePackages: true, checkTypeImports: false }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['src/**', 'audio-unit/**', 'App.js', 'index.js'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['window', 'document', 'navigator', 'localStorage'].map((name) => ({
          name,
          message: 'App code uses no DOM API.',
        })),
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'The app makes no network call.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'App code has no browser branch; the dev entry hands in stand-ins.',
        },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' },
        {
          name: 'react-native',
          importNames: ['Alert', 'Dimensions', 'Modal', 'useWindowDimensions'],
          message: 'This is unreliable in an app extension; use an in-tree view and onLayout.',
        },
      ],
    },
  },
  {
    files: ['benchmarks/**', 'plugins/**', 'scripts/**', 'test/**', '*.config.*', '**/*.cjs'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
