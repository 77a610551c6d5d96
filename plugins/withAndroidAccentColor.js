const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const name = 'colorAccent';

const assignColor = (value) => (config) => ({
  ...config,
  modResults: Colors.assignColorValue(config.modResults, { name, value }),
});

const assignThemeItem = (config) => ({
  ...config,
  modResults: Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name,
    value: `@color/${name}`,
  }),
});

/** Replaces Android's default teal in the date and time dialogs and the text selection handles. */
module.exports = (config, { light, dark }) =>
  withPlugins(config, [
    [withAndroidColors, assignColor(light)],
    [withAndroidColorsNight, assignColor(dark)],
    [withAndroidStyles, assignThemeItem],
  ]);
