const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// three's CommonJS build calls process.emitWarning, which React Native lacks.
const THREE = path.join(__dirname, 'node_modules/three/build/three.module.js');
config.resolver.resolveRequest = (context, name, platform) =>
  name === 'three'
    ? { type: 'sourceFile', filePath: THREE }
    : context.resolveRequest(context, name, platform);

module.exports = config;
