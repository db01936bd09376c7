module.exports = require('@fullchair/mobile/create-metro-config')(__dirname);
