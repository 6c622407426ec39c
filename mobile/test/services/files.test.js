import { File, Paths } from 'expo-file-system';
import { files } from '../../src/services/files';

// The library's own code runs here, on the in-memory native module that it ships for Jest.
const PATH = 'users/anna/unsent/log.txt';

const readText = (path) => new File(Paths.document, path).text();

afterEach(async () => {
    jest.restoreAllMocks();
    await files.deleteDirectory('users');
});

test('imports a copy that outlives its source in the cache directory', async () => {
    const source = new File(Paths.cache, 'picked.txt');
    source.write('Concrete');

    await files.importFile(source.uri, PATH);
    source.delete();

    expect(await readText(PATH)).toBe('Concrete');
});

test('rejects the import of a missing file', async () => {
    await expect(files.importFile(`${Paths.cache.uri}missing.txt`, PATH)).rejects.toThrow('does not exist');
});

test("resolves a stored path in the app's new container after an iOS update", async () => {
    jest.spyOn(Paths, 'document', 'get').mockReturnValue('file:///new-container/Documents/');

    expect(await files.getUri(PATH)).toBe(`file:///new-container/Documents/${PATH}`);
});

test.each([
    ['utf8', 'Straße'],
    ['base64', Buffer.from('Straße').toString('base64')],
])('writes %s content', async (encoding, content) => {
    await files.writeFile(PATH, content, encoding);

    expect(await readText(PATH)).toBe('Straße');
});

test('moves a file over an existing one', async () => {
    await files.writeFile(PATH, 'New', 'utf8');
    await files.writeFile('users/anna/cache/log.txt', 'Old', 'utf8');

    await files.moveFile(PATH, 'users/anna/cache/log.txt');

    expect(await readText('users/anna/cache/log.txt')).toBe('New');
    expect(await files.getSize(PATH)).toBeNull();
});

test('tells an empty file from a missing one', async () => {
    await files.writeFile(PATH, '', 'utf8');

    expect(await files.getSize(PATH)).toBe(0);
    expect(await files.getSize('users/missing.txt')).toBeNull();
});

test('lists the file names of a directory', async () => {
    await files.writeFile(PATH, 'Concrete', 'utf8');

    expect(await files.listFileNames('users/anna/unsent')).toEqual(['log.txt']);
});

test('lists nothing for a missing directory', async () => {
    expect(await files.listFileNames('users/missing')).toEqual([]);
});

test.each([
    ['deleteFile', PATH],
    ['deleteDirectory', 'users/anna'],
])('%s is idempotent', async (method, path) => {
    await files.writeFile(PATH, 'Concrete', 'utf8');

    await files[method](path);
    await files[method](path);

    expect(await files.getSize(PATH)).toBeNull();
});
