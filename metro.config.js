const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Paper requires its own icon font of 1.3 MB even when it is given another.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name.replace('vector-icons/MaterialCommunityIcons', 'vector-icons/Ionicons'),
    platform,
  );

module.exports = withNativeWind(config, {
  input: './app/theme/global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
