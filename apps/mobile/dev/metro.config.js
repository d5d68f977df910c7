const path = require('node:path');
const createMetroConfig = require('../createMetroConfig');

const config = createMetroConfig(__dirname);
config.watchFolders = [path.join(__dirname, '..'), path.join(__dirname, '../../../node_modules')];

module.exports = config;
