const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')
const tsx = require('tsx/cjs/api')

const phoneConfig = require('../metro.config')

const { createDevServer } = tsx.require('./server/app.ts', module.filename)

const config = getDefaultConfig(__dirname)
config.watchFolders = [path.join(__dirname, '..')]
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions
config.server.enhanceMiddleware = (metro) => createDevServer().use(metro)

module.exports = config
