const path = require('node:path')
const {getConfig} = require('expo/config')

const {exp} = getConfig(path.resolve(__dirname, '..'), {skipPlugins: true})
const {name, slug, scheme, version, userInterfaceStyle, extra} = exp

module.exports = {name, slug, scheme, version, userInterfaceStyle, extra, web: {output: 'single'}}
