module.exports = {
  // In a browser a module runs on first use. One that must run sooner needs a bare `import 'name'`.
  presets: [['babel-preset-expo', { web: { lazyImports: () => true } }]],
  plugins: ['@lingui/babel-plugin-lingui-macro'],
  // Jest has no `import()`, which the lazy screens use.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
