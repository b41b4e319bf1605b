const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

const ALIASES = {
  // react-native-paper-tabs asks for the icon set by its former name.
  'react-native-vector-icons/MaterialCommunityIcons':
    '@react-native-vector-icons/material-design-icons',
  // The web runs the source that phones run, which is what patches/ changes.
  'react-native-draggable-flatlist': 'react-native-draggable-flatlist/src/index.tsx',
};
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, ALIASES[name] ?? name, platform);

// A module runs when it is first used, so a view costs nothing until it is opened. All of them stay
// in one bundle, which lets any view open offline.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
