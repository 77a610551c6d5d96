module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Rewrites Paper's root imports so that release bundles include only the components in use.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
