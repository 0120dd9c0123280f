const { expo } = require('../app.json');

// Native builds are made from the root, so this project needs no plugins or native assets.
module.exports = {
  name: `${expo.name} (dev)`,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
  ios: { bundleIdentifier: expo.ios.bundleIdentifier },
  android: { package: expo.android.package },
};
