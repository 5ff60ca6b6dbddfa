module.exports = {
  presets: ['babel-preset-expo'],
  // Leaves the unused parts of Paper out of the bundle.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
