import { create as createAxios } from 'axios';

/** The file service on a `disk` with the interface of a Map from path to bytes, whose methods may be async. */
export function createFileStandIn({ disk, httpAdapter, readUri, createUri, createFormData }) {
    const axios = createAxios({ adapter: httpAdapter, validateStatus: () => true });

    async function listPaths(directory) {
        return [...(await disk.keys())].filter((path) => path.startsWith(`${directory}/`));
    }

    async function readFile(path) {
        const bytes = await disk.get(path);
        if (!bytes) {
            throw new Error(`The file ${path} does not exist`);
        }
        return bytes;
    }

    async function importFile(uri, path) {
        await disk.set(path, await readUri(uri));
    }

    return {
        importFile,
        getUri: async (path) => createUri(await readFile(path), path),
        getSize: async (path) => (await disk.get(path))?.length ?? null,
        listFileNames: async (directory) =>
            (await listPaths(directory)).map((path) => path.slice(directory.length + 1)),
        deleteFile: async (path) => disk.delete(path),
        deleteDirectory: async (directory) =>
            Promise.all((await listPaths(directory)).map((path) => disk.delete(path))),

        async writeFile(path, content, encoding) {
            await disk.set(
                path,
                encoding === 'base64' ? await readUri(`data:;base64,${content}`) : new TextEncoder().encode(content),
            );
        },

        async moveFile(fromPath, toPath) {
            await disk.set(toPath, await readFile(fromPath));
            await disk.delete(fromPath);
        },

        async uploadFile({ url, path, fields = {}, headers, signal, onProgress }) {
            const formData = createFormData(await readFile(path), path.split('/').at(-1));
            Object.entries(fields).forEach(([name, value]) => formData.append(name, value));
            const { status, data } = await axios.post(url, formData, {
                headers,
                signal,
                responseType: 'text',
                onUploadProgress: ({ progress = 0 }) => onProgress(progress),
            });
            return { status, body: data };
        },

        async downloadFile({ url, path, headers, signal, onProgress }) {
            const { status, data } = await axios.get(url, {
                headers,
                signal,
                responseType: 'arraybuffer',
                onDownloadProgress: ({ progress = 0 }) => onProgress(progress),
            });
            if (status === 200) {
                await disk.set(path, new Uint8Array(data));
            }
            return { status };
        },
    };
}
