module.exports = {
  // Read by `npx react-native-asset`, which links the fonts into both native projects.
  assets: ['./assets/fonts'],
};
