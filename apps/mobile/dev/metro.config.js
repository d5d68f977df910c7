const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const addSvgTransformer = require('../addSvgTransformer');

const config = addSvgTransformer(getDefaultConfig(__dirname));
config.watchFolders = [path.join(__dirname, '..'), path.join(__dirname, '../../../node_modules')];

module.exports = config;
