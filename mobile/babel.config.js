module.exports = {
  // In a browser a module runs on first use. One that must run sooner needs a bare `import 'name'`.
  presets: [['babel-preset-expo', { web: { lazyImports: () => true } }]],
  // Jest has no `import()`, which the lazy screens use.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
