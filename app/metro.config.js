const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const usedCharacters = require('./metro/usedCharacters');

const config = getDefaultConfig(__dirname);

// The rules live beside the app and use its copy of their libraries.
config.watchFolders = [path.join(__dirname, '../rules')];
config.resolver.nodeModulesPaths = [path.join(__dirname, 'node_modules')];

// Every way of making a release, Gradle's and Xcode's included, bundles through here.
config.transformer.getTransformOptions = async (_, { dev, platform }) => {
  if (!dev && platform !== 'web' && !/^https:\/\/[^/\s]+/.test(process.env.EXPO_PUBLIC_API_URL ?? '')) {
    throw new Error('A release build needs the server: set EXPO_PUBLIC_API_URL to its https:// address.');
  }
  return { transform: { experimentalImportSupport: true, inlineRequires: true } };
};

config.transformer.assetPlugins = [require.resolve('./metro/subsetFonts')];

// Metro would otherwise reuse modules compiled for another address, or for other fonts.
config.cacheVersion = JSON.stringify([process.env.EXPO_PUBLIC_API_URL, usedCharacters]);

module.exports = config;
