const { pathToFileURL } = require('node:url');

const { transformSync } = require('esbuild');

/** Converts an ESM-only dependency to CommonJS, including its `import.meta.url` and `import()`. */
module.exports = {
  process: (sourceText, sourcePath) => ({
    code: transformSync(sourceText, {
      format: 'cjs',
      define: { 'import.meta.url': JSON.stringify(pathToFileURL(sourcePath).href) },
      supported: { 'dynamic-import': false },
    }).code,
  }),
};
