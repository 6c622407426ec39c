const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage holds the Outbox and the drafts, and its default limit on Android is 6 MB. */
module.exports = function withAsyncStorageLimit(config, { sizeMb }) {
    return withGradleProperties(config, (modConfig) => {
        modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            modConfig.modResults,
            'AsyncStorage_db_size_in_MB',
            String(sizeMb),
        );
        return modConfig;
    });
};
