import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { promisify } from 'node:util';
import { BadRequestError, TooLargeError, ValidationError } from '@chalkline/domain/errors';
import multer from 'multer';

function translateUploadError(error, maxBytes) {
    if (error.code === 'LIMIT_FILE_SIZE') {
        return createSizeError(maxBytes);
    }
    // A failed system call, such as a write to a full disk, is the server's fault, and the client must retry.
    return error.syscall ? error : new BadRequestError(`Malformed multipart body: ${error.message}`);
}

function createSizeError(maxBytes) {
    return new TooLargeError(`The file exceeds ${maxBytes} bytes`, { maxBytes });
}

const MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024;

/** Spools the multipart field `file` to disk, runs `task({ path, size, originalname })`, and deletes the spool file. */
export async function receiveUpload(request, { maxBytes }, task) {
    if (Number(request.get('Content-Length')) > maxBytes + MAX_MULTIPART_OVERHEAD_BYTES) {
        throw createSizeError(maxBytes);
    }
    const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 4096, fieldNestingDepth: 0 };
    const parseMultipart = promisify(multer({ dest: tmpdir(), limits, defParamCharset: 'utf8' }).single('file'));
    await parseMultipart(request, request.res).catch((error) => {
        throw translateUploadError(error, maxBytes);
    });
    if (!request.file) {
        throw new BadRequestError('The multipart field "file" is missing');
    }
    try {
        if (request.file.size === 0) {
            throw new ValidationError({ file: 'empty_file' });
        }
        return await task(request.file);
    } finally {
        await rm(request.file.path, { force: true });
    }
}
