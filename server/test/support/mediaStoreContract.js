import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';

/** Defines the tests that every media store must pass. */
export function testMediaStoreContract(getStore) {
    const createName = () => `${randomUUID()}/${randomUUID()}.original`;

    async function putBytes(content) {
        const [name, bytes] = [createName(), Buffer.from(content)];
        await getStore().putObject(name, Readable.from(bytes), bytes.length);
        return name;
    }

    test('returns the bytes of a 20 MB object', async () => {
        const bytes = randomBytes(20 * 1024 ** 2);
        const name = await putBytes(bytes);

        const storedBytes = await getStore().readObject(name);

        expect(storedBytes.equals(bytes)).toBe(true);
    });

    test('reports the size of an object', async () => {
        expect(await getStore().getObjectSize(await putBytes('0123456789'))).toBe(10);
    });

    test('returns a range with both ends included', async () => {
        const name = await putBytes('0123456789');

        expect(await text(await getStore().openObject(name, { start: 2, end: 4 }))).toBe('234');
    });

    test('rejects the opening of a deleted object', async () => {
        const name = await putBytes('Delivery note');

        await getStore().deleteObject(name);

        await expect(getStore().openObject(name)).rejects.toBeDefined();
    });

    test('accepts the deletion of a missing object', async () => {
        await expect(getStore().deleteObject(createName())).resolves.toBeUndefined();
    });

    test('stores nothing of a stream that fails', async () => {
        const name = createName();
        async function* failAfterOneChunk() {
            yield Buffer.from('01234');
            throw new Error('The source failed');
        }

        await expect(getStore().putObject(name, Readable.from(failAfterOneChunk()), 10)).rejects.toBeDefined();

        await expect(getStore().getObjectSize(name)).rejects.toBeDefined();
    });
}
