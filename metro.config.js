const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Every checkout shares Metro's cache, but transformed code embeds the 3D page's absolute path and the map host.
config.cacheVersion = `${__dirname} ${process.env.EXPO_PUBLIC_MAP_HOST}`;

module.exports = config;
