const { transformSync } = require('esbuild');

/** A Jest transformer for ES modules with no JSX or Flow, which Babel would take minutes over. */
exports.process = (source, sourcefile) =>
    transformSync(source, { sourcefile, format: 'cjs', sourcemap: true, supported: { 'dynamic-import': false } });
