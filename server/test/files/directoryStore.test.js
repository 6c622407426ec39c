import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDirectoryStore } from '../../src/media/directoryStore.js';
import { testMediaStoreContract } from '../support/mediaStoreContract.js';

const directory = mkdtempSync(path.join(tmpdir(), 'chalkline-store-'));
afterAll(() => rmSync(directory, { recursive: true }));

testMediaStoreContract(() => createDirectoryStore(directory));
