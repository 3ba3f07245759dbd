const { transformSync } = require('esbuild');

/** Converts an ES module to CommonJS. */
module.exports = {
  process: (sourceText) => ({
    code: transformSync(sourceText, { format: 'cjs', loader: 'jsx', jsx: 'automatic', target: 'node20' }).code,
  }),
};
