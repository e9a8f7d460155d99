const { name, slug, scheme, platforms } = require("../../app.config");

module.exports = { name, slug, scheme, platforms };
