import { accessSync, constants, createWriteStream, mkdirSync } from 'node:fs';
import { mkdir, open, readFile, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

/** A media store on the file system. Object names come from the server, never from a client. */
export function createDirectoryStore(rootDirectory) {
    // An unusable directory fails at start-up, not at the first upload.
    mkdirSync(rootDirectory, { recursive: true });
    accessSync(rootDirectory, constants.W_OK);

    const getPath = (name) => path.join(rootDirectory, name);

    return {
        async putObject(name, stream) {
            const partialPath = `${getPath(name)}.partial`;
            await mkdir(path.dirname(partialPath), { recursive: true });
            try {
                await pipeline(stream, createWriteStream(partialPath, { flush: true }));
                await rename(partialPath, getPath(name));
            } finally {
                await rm(partialPath, { force: true });
            }
        },

        async getObjectSize(name) {
            return (await stat(getPath(name))).size;
        },

        /** `range` is an optional `{ start, end }` in bytes, both inclusive. */
        async openObject(name, range) {
            const file = await open(getPath(name));
            return file.createReadStream(range);
        },

        readObject(name) {
            return readFile(getPath(name));
        },

        deleteObject(name) {
            return rm(getPath(name), { force: true });
        },
    };
}
