const { name, slug, scheme, platforms } = require('@chalkline/mobile/app.config');

module.exports = { name, slug, scheme, platforms, extra: {} };
