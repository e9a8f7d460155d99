module.exports = require("../createMetroConfig")(__dirname);
