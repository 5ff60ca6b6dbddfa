const path = require('node:path');
const { getConfig } = require('expo/config');

const { name, slug, version, scheme, userInterfaceStyle, web } = getConfig(
  path.dirname(__dirname),
).exp;

// Native clients are built from the root, so only what Metro serves is needed here.
module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  icon: '../assets/icon.png',
  web: { ...web, favicon: '../assets/favicon.png' },
};
