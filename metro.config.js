const path = require('node:path');
const { escapeRegExp } = require('es-toolkit');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Generated files, which Metro has no reason to watch. */
const OUTPUT_DIRECTORIES = ['.dev', 'dist', 'functions/lib', 'screenshots', 'test-results'];

const config = getDefaultConfig(__dirname);
config.resolver.blockList = [
  config.resolver.blockList,
  OUTPUT_DIRECTORIES.map(
    (name) => new RegExp(`^${escapeRegExp(path.join(__dirname, name) + path.sep)}`)
  ),
].flat();

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
