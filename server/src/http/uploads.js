import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { BadRequestError, TooLargeError, ValidationError } from '@chalkline/domain/errors';
import multer from 'multer';

const MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024;

function createSizeError(maxBytes) {
    return new TooLargeError(`The file exceeds ${maxBytes} bytes`, { maxBytes });
}

function translateUploadError(error, maxBytes) {
    if (error.code === 'LIMIT_FILE_SIZE') {
        return createSizeError(maxBytes);
    }
    // A failed system call, such as a write to a full disk, is the server's fault, and the client must retry.
    return error.syscall ? error : new BadRequestError(`Malformed multipart body: ${error.message}`);
}

/** Sets `request.file` and `request.body`. */
function parseMultipart(request, maxBytes, spoolDirectory) {
    const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 4096, fieldNestingDepth: 0 };
    const middleware = multer({ dest: spoolDirectory, limits, defParamCharset: 'utf8' }).single('file');
    return new Promise((resolve, reject) => {
        middleware(request, request.res, (error) =>
            error ? reject(translateUploadError(error, maxBytes)) : resolve(),
        );
        // multer reports an error only at the end of the body, and a chunked body can be endless.
        let receivedBytes = 0;
        request.on('data', (chunk) => {
            receivedBytes += chunk.length;
            if (receivedBytes > maxBytes + MAX_MULTIPART_OVERHEAD_BYTES) {
                reject(createSizeError(maxBytes));
            }
        });
    });
}

/** Spools the multipart field `file` to disk, runs `task({ path, size, originalname })`, and deletes the spool file. */
export async function receiveUpload(request, { maxBytes }, task) {
    if (Number(request.get('Content-Length')) > maxBytes + MAX_MULTIPART_OVERHEAD_BYTES) {
        throw createSizeError(maxBytes);
    }
    // Unlike the shared temporary directory, this one is readable only by the server's user.
    const spoolDirectory = await mkdtemp(path.join(tmpdir(), 'chalkline-upload-'));
    try {
        // multer would wait forever for a request that closed before it began to listen.
        if (request.readableAborted) {
            throw new BadRequestError('The connection closed before the upload was read');
        }
        await parseMultipart(request, maxBytes, spoolDirectory);
        if (!request.file) {
            throw new BadRequestError('The multipart field "file" is missing');
        }
        if (request.file.size === 0) {
            throw new ValidationError({ file: 'empty_file' });
        }
        return await task(request.file);
    } finally {
        await rm(spoolDirectory, { recursive: true, force: true });
    }
}
