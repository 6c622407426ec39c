import { Directory, File, Paths } from 'expo-file-system';

const MAX_NAME_BYTES = 255;

export function getSharedDirectory() {
    return new Directory(Paths.cache, 'shared');
}

/** Returns `name` without path separators, and cut before its extension to fit the file system's limit. */
function sanitizeFileName(name) {
    const [extension] = /(\.\w{1,16})?$/.exec(name);
    const characters = [...name.slice(0, name.length - extension.length).replace(/[/\\]/g, '-')];
    while (new TextEncoder().encode(characters.join('') + extension).length > MAX_NAME_BYTES) {
        characters.pop();
    }
    return characters.join('') + extension;
}

// The receiving app shows the name on disk, so it gets a copy under the name that the user knows.
export async function copyWithName(path, name) {
    const directory = getSharedDirectory();
    directory.create({ idempotent: true });
    // The library leaves characters such as [ and | unescaped, and Android rejects a URI that holds them.
    const copy = new File(`${directory.uri}/${encodeURIComponent(sanitizeFileName(name))}`);
    await new File(Paths.document, path).copy(copy, { overwrite: true });
    return copy;
}
