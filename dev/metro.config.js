const path = require('node:path');

const { escapeRegExp } = require('es-toolkit');
const { getDefaultConfig } = require('expo/metro-config');

const productionConfig = require('../metro.config');

const ROOT_DIRECTORY = path.dirname(__dirname);
const OUTPUT_DIRECTORIES = [
  'dist',
  'dev/dist',
  'dev/functions/dist',
  'functions/dist',
  'screenshots',
  'test-results',
];

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;

// By default Metro watches only the workspaces, and the app's source is in the root.
config.watchFolders = [ROOT_DIRECTORY];
config.resolver.blockList.push(
  ...OUTPUT_DIRECTORIES.map(
    (directory) => new RegExp(`^${escapeRegExp(path.join(ROOT_DIRECTORY, directory, path.sep))}`),
  ),
);

// Tells the dev entry which assessor the dev functions use, without putting the key in the bundle.
process.env.EXPO_PUBLIC_SPEECH_ASSESSOR = process.env.AZURE_SPEECH_KEY ? 'azure' : 'local';

module.exports = config;
