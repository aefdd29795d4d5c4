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

module.exports = config;
