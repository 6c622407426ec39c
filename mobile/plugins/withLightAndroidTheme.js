const { withAndroidStyles } = require('expo/config-plugins');

/** The app has light colors only. With the template's DayNight theme, native pickers would turn dark under them. */
module.exports = function withLightAndroidTheme(config) {
    return withAndroidStyles(config, (modConfig) => {
        const appTheme = modConfig.modResults.resources.style.find((style) => style.$.name === 'AppTheme');
        appTheme.$.parent = 'Theme.AppCompat.Light.NoActionBar';
        return modConfig;
    });
};
