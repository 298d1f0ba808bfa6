module.exports = require('../shared/createMetroConfig')(__dirname);
