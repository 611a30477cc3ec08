module.exports = require('@toeboard/mobile/metro.config.cjs');
