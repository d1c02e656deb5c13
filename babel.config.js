function isHermesBundle(caller) {
  return caller?.bundler === 'metro' && caller.engine === 'hermes' && caller.platform !== 'web';
}

function isWebBundle(caller) {
  return caller?.bundler === 'metro' && caller.platform === 'web';
}

/** These plugins only make a bundle smaller. The app works without them. */
function listSizeOverrides(api) {
  if (api.caller(isHermesBundle)) {
    return [
      { plugins: [require.resolve('./scripts/deferLargeRegExps')] },
      {
        test: require.resolve('./index.ts'),
        plugins: [require.resolve('./scripts/shortenFunctionHeaders')],
      },
    ];
  }
  if (api.caller(isWebBundle)) {
    return [{ plugins: [require.resolve('./scripts/destructureReactNativeRequires')] }];
  }
  return [];
}

module.exports = (api) => ({
  // Metro's `inlineRequires` defers imports already, with less code.
  presets: [['babel-preset-expo', { lazyImports: false }]],
  overrides: listSizeOverrides(api),
  env: {
    // Bundles only the Paper components that are imported.
    production: { plugins: ['react-native-paper/babel'] },
    // Jest runs CommonJS, which has no `import()`.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
});
