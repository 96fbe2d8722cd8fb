const release = require('../app.json');

// The release's own config, with its asset paths as seen from this folder.
module.exports = JSON.parse(JSON.stringify(release).replaceAll('"./assets/', '"../assets/'));
