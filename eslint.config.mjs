import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

const listMobileDirectories = (...names) => names.map((name) => `./mobile/src/${name}`);

// Imports point one way. Each zone names what `target` must not import.
const importZones = [
    { target: ['./domain', './server', './mobile'], from: ['./dev', './tests'] },
    { target: './domain', from: ['./server', './mobile'] },
    { target: './server', from: './mobile' },
    { target: './mobile', from: './server' },
    {
        target: listMobileDirectories('api', 'runtime', 'storage', 'stores', 'sync'),
        from: listMobileDirectories('components', 'hooks', 'navigation', 'screens', 'services'),
    },
    { target: listMobileDirectories('components', 'hooks'), from: listMobileDirectories('screens', 'services') },
    {
        target: listMobileDirectories('components', 'screens'),
        from: listMobileDirectories('api', 'services', 'storage', 'sync'),
    },
    { target: './server/src/features/*/queries.js', from: './server/src/features/*/{service,routes}.js' },
    { target: './server/src/features/*/routes.js', from: './server/src/features/*/queries.js' },
];

// Node and Chromium have all of these, so no test would notice that a phone does not.
const message = "Hermes, the phone's JavaScript engine, may lack this.";
const restrictMembers = (object, ...properties) => properties.map((property) => ({ object, property, message }));
const restrictMethods = (...properties) => properties.map((property) => ({ property, allowObjects: ['z'], message }));
const ITERATOR_CALL =
    'CallExpression[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]';

const hermesRules = {
    'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto', 'document', 'FinalizationRegistry', 'Iterator', 'localStorage', 'Temporal'].map(
            (name) => ({ name, message }),
        ),
    ],
    'no-restricted-properties': [
        'error',
        ...restrictMethods('toSorted', 'isWellFormed', 'toWellFormed', 'throwIfAborted'),
        ...restrictMethods('union', 'intersection', 'difference', 'symmetricDifference'),
        ...restrictMethods('isSubsetOf', 'isSupersetOf', 'isDisjointFrom'),
        ...restrictMembers('Array', 'fromAsync'),
        ...restrictMembers('Intl', 'DisplayNames', 'DurationFormat', 'ListFormat'),
        ...restrictMembers('Intl', 'RelativeTimeFormat', 'Segmenter', 'supportedValuesOf'),
        ...restrictMembers('Map', 'groupBy'),
        ...restrictMembers('Object', 'groupBy'),
        ...restrictMembers('Promise', 'try', 'withResolvers'),
        ...restrictMembers('RegExp', 'escape'),
    ],
    'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message },
        {
            selector: `MemberExpression[property.name!=/^(next|then)$/] > ${ITERATOR_CALL}.object`,
            message: `${message} Spread the iterator into an array.`,
        },
    ],
};

export default defineConfig([
    globalIgnores(['.data', '**/.expo', '**/dist', 'mobile/android', 'mobile/ios']),
    expoConfig,
    {
        languageOptions: { ecmaVersion: 'latest' },
        settings: {
            // This resolver reads the `exports` of packages. It checks no types.
            'import/resolver': { typescript: { extensions: ['.js', '.jsx', '.mjs', '.json'] } },
        },
        rules: {
            curly: 'error',
            eqeqeq: ['error', 'always'],
            'no-nested-ternary': 'error',
            'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
            'prefer-const': 'error',
            'max-lines': ['error', { max: 300 }],
            'import/named': 'error',
            'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: importZones }],
            'import/order': [
                'error',
                {
                    alphabetize: { order: 'asc', caseInsensitive: true },
                    groups: ['builtin', ['external', 'internal'], 'parent', ['sibling', 'index']],
                },
            ],
        },
    },
    {
        files: ['server/**', 'dev/**', 'tests/**', 'benchmarks/**', '.ci/**', '**/test/**', '**/*.config.*'],
        languageOptions: { globals: globals.node },
    },
    { files: ['domain/src/**', 'mobile/src/**'], rules: hermesRules },
    { files: ['tests/**', '**/test/**'], languageOptions: { globals: globals.jest } },
]);
