const releaseConfig = require('@mainstay/frontend/app.config');

module.exports = {
  ...releaseConfig,
  platforms: [...releaseConfig.platforms, 'web'],
  web: { output: 'single', favicon: releaseConfig.icon },
};
