const { expo: appConfig } = require('../app.json');

// Native settings and icons belong to the development build, which is made from the parent project.
module.exports = {
  name: appConfig.name,
  slug: appConfig.slug,
  version: appConfig.version,
  scheme: appConfig.scheme,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
