module.exports = require('@fullchair/mobile/app.config');
