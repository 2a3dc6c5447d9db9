const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['**/*.test.*', '**/testing/**'];
const DEV_IMPORTS = {
  group: ['@dev/*', '**/dev/**'],
  message: 'Only tests and benchmarks import dev/.',
};
const ICON_BARREL = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'The root import adds 1.9 MB to the bundle. Import lucide-react-native/icons/<name>.',
};

function restrictImports(files, forbiddenPatterns) {
  const layerImports = {
    group: forbiddenPatterns,
    message: 'Imports point one way; see docs/architecture.md.',
  };
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {paths: [ICON_BARREL], patterns: [DEV_IMPORTS, layerImports]},
      ],
    },
  };
}

const BACKEND = ['@tramline/backend', '@tramline/backend/**', '**/backend/**'];
const ABOVE_SCENES = [...BACKEND, '@/App', '**/navigation/**'];
const ABOVE_COMPONENTS = [...ABOVE_SCENES, '**/scenes/**'];

module.exports = [
  {ignores: ['android/', 'ios/', 'build/']},
  ...reactNativeConfig,
  {rules: {'react/react-in-jsx-scope': 'off'}},
  restrictImports(['src/**'], BACKEND),
  restrictImports(['src/scenes/**'], ABOVE_SCENES),
  restrictImports(['src/components/**'], [...ABOVE_COMPONENTS, '**/data/**', 'react-redux']),
  restrictImports(['src/data/**'], [...ABOVE_COMPONENTS, '**/components/**']),
  restrictImports(
    ['src/{services,theme,i18n}/**'],
    [...ABOVE_COMPONENTS, '**/components/**', '**/data/**'],
  ),
  restrictImports(['domain/**'], [...BACKEND, '@/*', 'react', 'react-native', 'node:*']),
  restrictImports(['backend/**'], ['@/*']),
  restrictImports(['backend/**/*[rR]outes.ts'], ['@/*', '**/*queries']),
  restrictImports(['backend/**/*[sS]ervice.ts'], ['@/*', '**/*routes', 'express']),
  restrictImports(['backend/**/*[qQ]ueries.ts'], ['@/*', '**/*routes', '**/*service', 'express']),
];
