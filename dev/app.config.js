const { name, slug, scheme, userInterfaceStyle, experiments, ios, android } = require('../app.json').expo;

// Native settings come from the development build, which is compiled from the root app.json.
module.exports = {
  name,
  slug,
  scheme,
  userInterfaceStyle,
  experiments,
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
};
