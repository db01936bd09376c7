module.exports = require('@fullchair/mobile/tailwind.config');
