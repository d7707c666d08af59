const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Babel's module transform, which Jest also uses, shares its interop helpers between modules.
// Expo's default transform repeats them in each module, which makes the bytecode larger.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
