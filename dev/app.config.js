const { expo } = require('../app.json');

module.exports = {
  name: expo.name,
  slug: `${expo.slug}-dev`,
  version: expo.version,
  userInterfaceStyle: expo.userInterfaceStyle,
  experiments: expo.experiments,
  platforms: ['web'],
  web: { bundler: 'metro', output: 'single', favicon: '../assets/icon.png' },
};
