const { name, slug } = require("../../app.config");

module.exports = { name, slug, platforms: ["web"] };
