const { formatter } = require('@lingui/format-po');

const catalogueOf = (folder, { include = [], exclude = [] } = {}) => ({
  path: `<rootDir>/src/${folder}/locales/{locale}`,
  include: [`<rootDir>/src/${folder}/`, ...include],
  exclude: ['**/*.test.*', '**/*.d.ts', ...exclude],
});

module.exports = {
  sourceLocale: 'en',
  locales: ['zh-CN'],
  catalogs: [
    ...['ui', 'shell', 'device'].map((folder) => catalogueOf(folder)),
    // The wording of an area's problems is translated with that area.
    catalogueOf('data', { exclude: ['<rootDir>/src/data/wording/!(index).ts'] }),
    catalogueOf('areas/{name}', { include: ['<rootDir>/src/data/wording/{name}.ts'] }),
  ],
  catalogsMergePath: '<rootDir>/src/i18n/compiled/{locale}',
  orderBy: 'message',
  format: formatter({ origins: false, printPlaceholdersInComments: false }),
};
