const UNCOMPILED_PACKAGES = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    '@sentry',
    '@shopify',
    '@gorhom',
    'standard-navigation',
    'p-limit',
    'yocto-queue',
];

/** A Jest project that runs the tests under `directories` with jest-expo's preset for `platform`. */
function createPlatformProject(platform, directories) {
    return {
        preset: `jest-expo/${platform}`,
        displayName: platform,
        testMatch: directories.map((directory) => `${directory}/**/*.test.{js,jsx}`),
        resolver: 'react-native-worklets/jest/resolver',
        transform: {
            '\\.[jt]sx?$': [
                'babel-jest',
                { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
            ],
        },
        transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
        setupFiles: ['react-native-gesture-handler/jestSetup', require.resolve('./nativeMocks')],
    };
}

module.exports = { createPlatformProject };
