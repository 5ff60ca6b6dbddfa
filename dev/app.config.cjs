const path = require('node:path');
const { getConfig } = require('expo/config');

const { name, slug, version, scheme, userInterfaceStyle, web } = getConfig(
  path.dirname(__dirname),
).exp;
const icon = '../assets/icon.png';

// Native clients are built from the root, so only what Metro serves is needed here.
module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  icon,
  web: { ...web, favicon: icon },
};
