const {readdirSync} = require('node:fs');

// A folder may import only from its own row and the rows below it.
const importOrder = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['redux', 'context'],
  ['services'],
  ['models', 'utils'],
];

// A service may import only those after it, so no two import each other.
const serviceOrder = [
  'share',
  'plan',
  'page',
  'scene',
  'tiles',
  'remote',
  'layers',
  'pieces',
  'download',
  'charts',
  'storage',
  'formats',
  'plots',
  'measure',
  'attributes',
  'text',
  'device',
  'pose',
  'coordinates',
  'crs',
  'time',
  'geometry',
];

// A new folder comes first, where no other service may import it.
const services = [
  ...readdirSync(`${__dirname}/services`).filter(
    name => !serviceOrder.includes(name),
  ),
  ...serviceOrder,
].map(name => [`services/${name}`]);

const zones = [importOrder, services].flatMap(order =>
  order.slice(1).map((folders, row) => ({
    target: folders,
    from: [...order.slice(0, row + 1).flat(), 'server'],
  })),
);

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: {es2022: true},
  ignorePatterns: ['dist/', '/data/', 'test-results/', 'android/', 'ios/'],
  settings: {
    'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js', '.json']}},
  },
  rules: {'import/no-restricted-paths': ['error', {zones}]},
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/ban-ts-comment': 'error',
      },
    },
    {
      files: ['__tests__/**', 'bench/**', 'scripts/**', 'server/**'],
      env: {node: true, jest: true},
    },
    {files: ['__tests__/**/browser/**', 'bench/**'], env: {browser: true}},
  ],
};
