const { basename } = require('node:path');

// The preset turns every asset into the number 1, which makes bundled clips indistinguishable.
module.exports = {
  process: (sourceText, sourcePath) => ({
    code: `module.exports = ${JSON.stringify(basename(sourcePath))};`,
  }),
};
