const { createPlatformProject } = require('./test/support/platformProject');

module.exports = {
    testTimeout: 60_000,
    projects: ['ios', 'android'].map((platform) => createPlatformProject(platform, ['<rootDir>/test'])),
};
