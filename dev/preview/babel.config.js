module.exports = require('@family-safety/mobile/babel.config');
