const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const escaped = (folder) => path.join(__dirname, folder, '/').replace(/[^\w]/g, '\\$&');

// Metro watches the whole root, which also holds the server and its database.
const NOT_THE_APP = ['backend', 'bench', 'data', 'dist', 'e2e', 'test-results'];
config.resolver.blockList = [
  ...config.resolver.blockList,
  ...NOT_THE_APP.map((folder) => new RegExp(`^${escaped(folder)}`)),
];

// The web build swaps in the few icons that the app uses: see scripts/iconSubset.js.
const { ICON_SUBSET } = process.env;
const ICON_FILE = /\/MaterialCommunityIcons\.(json|ttf)$/;

// The stack navigator requires all of React Native for one export, which is 65 kB on the web.
const STACK = path.join('@react-navigation', 'stack', path.sep);
const isWholeImport = ({ originModulePath }, name, platform) =>
  platform === 'web' &&
  /^react-native(-web(\/dist\/index)?)?$/.test(name) &&
  originModulePath.includes(STACK);

// For Redux Toolkit's subpaths Metro finds a build for old bundlers, 2 kB more than the one it exports.
const TOOLKIT = require.resolve('@reduxjs/toolkit/package.json');
const toolkitExportOf = (name) => require(TOOLKIT).exports[name.replace('@reduxjs/toolkit/', './')];

config.resolver.resolveRequest = (context, name, platform) => {
  if (isWholeImport(context, name, platform)) {
    return {
      type: 'sourceFile',
      filePath: path.join(__dirname, 'navigation/interactionManager.js'),
    };
  }
  if (platform === 'web' && name.startsWith('@reduxjs/toolkit/')) {
    const file = toolkitExportOf(name).browser.import.default;
    return { type: 'sourceFile', filePath: path.join(path.dirname(TOOLKIT), file) };
  }
  // Axios's one-file build is smaller than its sixty modules.
  if (name === 'axios')
    return context.resolveRequest({ ...context, isESMImport: false }, name, platform);
  const swapped = ICON_SUBSET && ICON_FILE.test(name);
  const wanted = swapped ? path.join(ICON_SUBSET, path.basename(name)) : name;
  return context.resolveRequest(context, wanted, platform);
};

config.transformer.minifierConfig = {
  compress: { ecma: 2020, passes: 2 },
  output: {
    ecma: 2020,
    // Escaped, a Thai letter would take six bytes.
    ascii_only: false,
    // A browser compiles a module in parentheses while it downloads, off the main thread.
    wrap_func_args: true,
  },
};

module.exports = config;
