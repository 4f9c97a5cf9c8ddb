const path = require('node:path');

const threeBuild = path.dirname(require.resolve('three'));

// Packages that ship JSX, Flow, TypeScript or only ES modules, as prefixes of their names.
const TRANSFORMED = [
    'react-native',
    '@react-native',
    '@react-navigation',
    'standard-navigation',
    'expo',
    '@expo',
    'three',
    '@exodus',
    '@noble',
    'filename-reserved-regex',
    'filenamify',
    'fractional-indexing',
    'nanoid',
    'uuid',
];

function projectFor(platform) {
    const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
    const [, babelOptions] = preset.transform['\\.[jt]sx?$'];
    return {
        ...preset,
        testMatch: ['<rootDir>/test/phone/**/*.test.js'],
        transform: {
            ...preset.transform,
            '\\.[jt]sx?$': ['babel-jest', { ...babelOptions, presets: ['babel-preset-expo'] }],
        },
        transformIgnorePatterns: [
            `/node_modules/(?!${TRANSFORMED.join('|')})`,
            '/node_modules/@react-native/babel-preset/',
        ],
        moduleNameMapper: {
            ...preset.moduleNameMapper,
            '^three$': path.join(threeBuild, 'three.module.js'),
            '^@react-three/fiber$': '@react-three/fiber/native',
        },
        setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
        setupFilesAfterEnv: ['<rootDir>/test/phone/harness/setup.js'],
    };
}

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 120_000, watchman: false };
