module.exports = require('@fullchair/mobile/babel.config');
