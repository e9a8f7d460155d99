const config = require("../createMetroConfig")(__dirname);

// Each browser test parses the exported bundle again, so it is minified. Compression only slows
// the build, and a stack trace needs the function names.
Object.assign(config.transformer.minifierConfig, { compress: false, keep_fnames: true });

module.exports = config;
