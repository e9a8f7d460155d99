const { name, slug, version, scheme, platforms, orientation, extra } = require("../../app.config");

module.exports = { name, slug, version, scheme, platforms, orientation, extra };
