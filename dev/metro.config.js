const path = require('node:path');

const { createMetroConfig } = require('../scripts/metroConfig');

const config = createMetroConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
