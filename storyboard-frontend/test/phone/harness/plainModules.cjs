const path = require('node:path');
const { transformSync } = require('esbuild');

const LOADERS = { '.js': 'jsx', '.ts': 'ts', '.tsx': 'tsx' };

/** A Jest transformer for modules with no Flow, which Babel would take minutes over. */
exports.process = (source, sourcefile) =>
    transformSync(source, {
        sourcefile,
        loader: LOADERS[path.extname(sourcefile)],
        jsx: 'automatic',
        format: 'cjs',
        sourcemap: true,
        supported: { 'dynamic-import': false },
    });
