const { name, slug, version, scheme, platforms, orientation } = require("../../app.config");

module.exports = { name, slug, version, scheme, platforms, orientation };
