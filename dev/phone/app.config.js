const { name, slug, version, scheme, platforms } = require("../../app.config");

module.exports = { name, slug, version, scheme, platforms };
