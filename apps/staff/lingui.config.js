const { formatter } = require('@lingui/format-po');

const catalogueOf = (folder) => ({
  path: `<rootDir>/src/${folder}/locales/{locale}`,
  include: [`<rootDir>/src/${folder}/`],
  exclude: ['**/*.test.*', '**/*.d.ts'],
});

module.exports = {
  sourceLocale: 'en',
  locales: ['zh-CN'],
  catalogs: ['ui', 'shell', 'data', 'device', 'areas/{name}'].map(catalogueOf),
  catalogsMergePath: '<rootDir>/src/i18n/compiled/{locale}',
  orderBy: 'message',
  format: formatter({ origins: false, printPlaceholdersInComments: false }),
};
