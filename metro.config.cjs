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
config.resolver.resolveRequest = (context, name, platform) => {
  const swapped = ICON_SUBSET && ICON_FILE.test(name);
  const wanted = swapped ? path.join(ICON_SUBSET, path.basename(name)) : name;
  return context.resolveRequest(context, wanted, platform);
};

module.exports = config;
