import { listMatches } from './sources';

// The first argument of `t`, when it is a string or a template literal.
const KEY_ARGUMENT = /\bt\(\s*\[?\s*('[^']+'|`[^`]+`)/g;
const SUBTREE_ARGUMENT = /\bt\(\s*('[^']+'|`[^`]+`),\s*{\s*returnObjects/g;
const STRING_LITERAL = /'([\w.]+)'/g;
const TEMPLATE_EXPRESSION = /\${.+?}/;

/** Converts a quoted key to a pattern in which each template expression captures one segment. */
function buildKeyPattern(argument, isSubtree) {
    const fixedParts = argument.slice(1, -1).split(TEMPLATE_EXPRESSION);
    const body = fixedParts.map((part) => part.replaceAll('.', '\\.')).join('(\\w+)');
    return new RegExp(`^${body}${isSubtree ? '\\.' : '$'}`);
}

function listReferences(source) {
    const subtreeArguments = listMatches(source, SUBTREE_ARGUMENT);
    return listMatches(source, KEY_ARGUMENT).map((argument) => ({
        argument,
        pattern: buildKeyPattern(argument, subtreeArguments.includes(argument)),
    }));
}

/** Returns the arguments of `t` in `source` that match none of `keys`. */
export function findUndefinedKeys(keys, source) {
    return listReferences(source)
        .filter(({ pattern }) => !keys.some((key) => pattern.test(key)))
        .map(({ argument }) => argument.slice(1, -1));
}

/**
 * Returns the `keys` that are neither quoted in `source` or `valueSource` nor built by a call of `t` in `source`.
 * A template literal builds a key only if each of its variable segments is a word in one of the two.
 */
export function findUnusedKeys(keys, source, valueSource = '') {
    const combinedSource = `${source}\n${valueSource}`;
    const literals = new Set(listMatches(combinedSource, STRING_LITERAL));
    const words = new Set(listMatches(combinedSource, /(\w+)/g));
    const references = listReferences(source);

    function isBuilt(key) {
        const matches = references.map(({ pattern }) => pattern.exec(key)).filter(Boolean);
        return matches.some(([, ...segments]) => segments.every((segment) => words.has(segment)));
    }

    return keys.filter((key) => !literals.has(key) && !isBuilt(key));
}
