module.exports = {
  presets: ['babel-preset-expo'],
  // Jest has no `import()`, which the lazy screens use.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
