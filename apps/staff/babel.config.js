module.exports = {
  presets: ['babel-preset-expo'],
  // The source strings stay in the bundle: they are the English catalogue.
  plugins: [['@lingui/babel-plugin-lingui-macro', { stripMessageField: false }]],
};
