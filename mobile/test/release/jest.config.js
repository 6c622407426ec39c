module.exports = {
    testTimeout: 1_200_000,
    transform: { '\\.js$': ['babel-jest', { presets: ['babel-preset-expo'], compact: true }] },
    transformIgnorePatterns: ['/node_modules/(?!@formatjs)'],
};
