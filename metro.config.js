const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const expo = require('expo/metro-config');

// React Native's command line needs its own defaults, and Expo's modules need theirs on top.
module.exports = mergeConfig(getDefaultConfig(__dirname), expo.getDefaultConfig(__dirname), {
  // A release has the address written into its code, and Metro's cache would otherwise keep the last build's.
  cacheVersion: `1.0${process.env.EXPO_PUBLIC_SERVER_URL ?? ''}`,
  transformer: {
    // A module runs when it is first used, so the workbook reader, charts and phone plans cost the start nothing.
    getTransformOptions: async () => ({transform: {experimentalImportSupport: true, inlineRequires: true}}),
  },
});
