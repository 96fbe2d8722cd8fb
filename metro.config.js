const { createMetroConfig } = require('./scripts/metroConfig');

const config = createMetroConfig(__dirname);

// Metro caches files with these values already written in. Unless they are part of its key, a build
// for one Firebase project silently keeps the settings of the build before it.
config.cacheVersion += JSON.stringify(
  Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
);

module.exports = config;
