function isHermesBundle(caller) {
  return caller?.bundler === 'metro' && caller.engine === 'hermes' && caller.platform !== 'web';
}

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: api.caller(isHermesBundle) ? [require.resolve('./scripts/deferUnicodeRegExps')] : [],
  env: {
    // Bundles only the Paper components that are imported.
    production: { plugins: ['react-native-paper/babel'] },
    // Jest runs CommonJS, which has no `import()`.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
});
