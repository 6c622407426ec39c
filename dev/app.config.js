module.exports = { name: 'Chalkline preview', slug: 'chalkline-preview', platforms: ['web'] };
