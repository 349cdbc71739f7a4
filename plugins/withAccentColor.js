const { AndroidConfig, withAndroidColorsNight, withAndroidStyles } = require('expo/config-plugins');

/** Gives Android's date and time dialogs and text selection handles the app's primary color. */
module.exports = function withAccentColor(config, { nightColor }) {
  const styledConfig = withAndroidStyles(config, (stylesConfig) => {
    stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return stylesConfig;
  });

  return withAndroidColorsNight(styledConfig, (colorsConfig) => {
    colorsConfig.modResults = AndroidConfig.Colors.assignColorValue(colorsConfig.modResults, {
      name: 'colorPrimary',
      value: nightColor,
    });
    return colorsConfig;
  });
};
