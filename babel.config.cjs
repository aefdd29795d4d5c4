module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, where the screens' import() must become require().
  env: { test: { plugins: ['dynamic-import-node'] } },
};
