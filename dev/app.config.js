const { name, slug, version, orientation, userInterfaceStyle } = require('../app.json').expo;

// Native settings stay in the root app.json, from which the development build is made.
module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
