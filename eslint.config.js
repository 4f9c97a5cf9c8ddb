import { builtinModules } from 'node:module';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const CORE = ['storyboard-core/src/**'];
const APP = ['storyboard-frontend/{App,index}.js', 'storyboard-frontend/src/**'];

const notInHermes = 'Hermes, the phone’s JavaScript engine, lacks it.';
const barred = (message, names) => names.split(' ').map((name) => ({ name, message }));
const barredOn = (object, names) => names.split(' ').map((property) => ({ object, property, message: notInHermes }));
const declared = (names) => Object.fromEntries(names.split(' ').map((name) => [name, 'readonly']));

const hermesGlobals = barred(notInHermes, 'WebAssembly Worker SharedArrayBuffer Atomics structuredClone DOMParser');
const browserGlobals = barred(
    'A phone has no such thing: use it in a .web.js twin.',
    'window document location localStorage sessionStorage indexedDB OffscreenCanvas createImageBitmap',
);
const ioGlobals = barred('Core does no I/O.', 'fetch XMLHttpRequest WebSocket navigator process console');
const wholeLibraries = barred('Metro would bundle all of it: import from a subpath.', 'date-fns');
const nodeImports = { regex: `^(node:|(${builtinModules.join('|')})$)`, message: 'A phone has no Node modules.' };

// Expo also turns on the React Compiler's rules. The app is not compiled with it, and the stage mutates by design.
const compilerRules = expo
    .flatMap(({ rules = {} }) => Object.keys(rules))
    .filter((rule) => /^react-hooks\/(?!rules-of-hooks|exhaustive-deps)/.test(rule));

export default defineConfig([
    globalIgnores(['**/dist/', '**/dist-phone/', '**/.expo/', 'out/', 'data/']),
    expo,
    {
        languageOptions: { ecmaVersion: 'latest' },
        // Parsing packages to check their exports would take most of the run.
        settings: { 'import/ignore': ['node_modules', '\\.(json|png|ttf)$'] },
        rules: {
            ...Object.fromEntries(compilerRules.map((rule) => [rule, 'off'])),
            'import/named': 'error',
            'import/no-cycle': ['error', { ignoreExternal: true }],
            'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
            'prefer-const': 'error',
        },
    },
    {
        ignores: [...CORE, ...APP],
        languageOptions: { globals: declared('Buffer') },
        rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
    },
    {
        files: ['**/*.cjs'],
        languageOptions: { sourceType: 'commonjs', globals: declared('__dirname') },
    },
    {
        files: ['storyboard-frontend/test/phone/**'],
        languageOptions: { globals: declared('jest describe test it expect beforeAll beforeEach afterAll afterEach') },
    },
    {
        files: [...CORE, ...APP],
        ignores: ['**/*.web.js'],
        rules: {
            'no-restricted-globals': ['error', ...hermesGlobals, ...browserGlobals],
            'no-restricted-imports': ['error', { paths: wholeLibraries, patterns: [nodeImports] }],
            'no-restricted-properties': [
                'error',
                ...barredOn(
                    undefined,
                    'toSorted toReversed isSubsetOf isSupersetOf isDisjointFrom symmetricDifference',
                ),
                ...barredOn('Object', 'groupBy'),
                ...barredOn('Map', 'groupBy'),
                ...barredOn('Array', 'fromAsync'),
                ...barredOn('Intl', 'Segmenter RelativeTimeFormat ListFormat PluralRules DisplayNames'),
                ...barredOn('crypto', 'subtle randomUUID'),
            ],
            'no-restricted-syntax': [
                'error',
                { selector: 'Literal[regex.flags=/v/]', message: `The v flag: ${notInHermes}` },
                {
                    selector:
                        'CallExpression[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
                        ':not([callee.object.callee.object.name="Object"])' +
                        '[callee.property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|toArray)$/]',
                    message: 'Hermes has no iterator helpers: spread the iterator into an array first.',
                },
            ],
        },
    },
    {
        files: CORE,
        rules: {
            'no-restricted-globals': ['error', ...hermesGlobals, ...browserGlobals, ...ioGlobals],
            'no-restricted-imports': [
                'error',
                {
                    patterns: [
                        nodeImports,
                        { regex: '^@?(react|expo|axios|zustand)', message: 'Core has no React and does no I/O.' },
                        { regex: 'storyboard-(front|back)end', message: 'Core depends on neither of its users.' },
                    ],
                },
            ],
        },
    },
]);
