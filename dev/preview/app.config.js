const { name, slug, version } = require("../../app.config");

module.exports = { name, slug, version, platforms: ["web"] };
