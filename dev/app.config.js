const { expo } = require('../app.json');

// The release config's paths are relative to the project root.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = {
  ...config,
  platforms: [...config.platforms, 'web'],
  web: { favicon: config.icon },
};
