const path = require('node:path');

const threeBuild = path.dirname(require.resolve('three'));

// Prefixes of the names of packages that need Flow or Expo's Babel plugins, and of those that esbuild can read.
const NEEDS_BABEL = ['react-native', '@react-native', 'expo', '@expo'];
const PLAIN_MODULES = [
    '@react-navigation',
    'standard-navigation',
    'react-native-reanimated',
    'react-native-svg',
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
            [`/(storyboard-core/|node_modules/(${PLAIN_MODULES.join('|')})).*\\.[jt]sx?$`]:
                '<rootDir>/test/phone/harness/plainModules.cjs',
            ...preset.transform,
            '\\.[jt]sx?$': ['babel-jest', { ...babelOptions, presets: ['babel-preset-expo'] }],
        },
        transformIgnorePatterns: [
            `/node_modules/(?!${[...NEEDS_BABEL, ...PLAIN_MODULES].join('|')})`,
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
