import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../../..');

/** Lists everything under `directory`. All paths in this module are relative to the repository's root. */
export function listPaths(directory) {
    const names = readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true });
    return names.map((name) => path.join(directory, name));
}

export function readText(filePath) {
    return readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');
}

/** Returns all JavaScript under `directories` as one string. */
export function readSource(...directories) {
    const filePaths = directories.flatMap(listPaths).filter((filePath) => /\.jsx?$/.test(filePath));
    return filePaths.map(readText).join('\n');
}

/** Returns the distinct values of the first group of the global `pattern`. */
export function listMatches(source, pattern) {
    return [...new Set(Array.from(source.matchAll(pattern), (match) => match[1]))];
}
