const { name, slug, scheme, platforms, extra } = require('@chalkline/mobile/app.config');

module.exports = { name, slug, scheme, platforms, extra: { hasAndroidMapKey: extra.hasAndroidMapKey } };
