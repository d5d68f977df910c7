/** Makes a Metro configuration compile SVG files to components, and returns it. */
module.exports = function addSvgTransformer(config) {
  config.transformer.babelTransformerPath = require.resolve('react-native-svg-transformer/expo');
  config.resolver.assetExts = config.resolver.assetExts.filter(extension => extension !== 'svg');
  config.resolver.sourceExts.push('svg');
  return config;
};
