const { createPlatformProject } = require('@chalkline/mobile/test/support/platformProject');

function createProject(platform, directories) {
    return {
        ...createPlatformProject(
            platform,
            directories.map((name) => `<rootDir>/${name}`),
        ),
        setupFilesAfterEnv: ['<rootDir>/support/setup.js'],
    };
}

module.exports = {
    globalSetup: '<rootDir>/support/globalSetup.js',
    globalTeardown: '<rootDir>/support/globalTeardown.js',
    testTimeout: 180_000,
    // react-query leaves a 5-minute cache timer behind each unmounted query.
    forceExit: true,
    // The storage and sync code is the same on both platforms, so its tests run once.
    projects: [
        createProject('ios', ['screens', 'simulation', 'storage', 'sync']),
        createProject('android', ['screens']),
    ],
};
