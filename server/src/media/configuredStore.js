import { ConfigurationError, parseVariable } from '../config.js';
import { createDirectoryStore } from './directoryStore.js';
import { openS3Store } from './s3Store.js';

export async function openConfiguredStore(config) {
    if (config.MEDIA_DIRECTORY) {
        return parseVariable(config, 'MEDIA_DIRECTORY', createDirectoryStore);
    }
    return openS3Store({
        bucket: config.S3_BUCKET,
        endpoint: config.S3_ENDPOINT,
        region: config.S3_REGION,
        accessKeyId: config.S3_ACCESS_KEY_ID,
        secretAccessKey: config.S3_SECRET_ACCESS_KEY,
    }).catch((error) => {
        const cause = error.$metadata?.httpStatusCode ?? error.code ?? error.name;
        throw new ConfigurationError(`S3_BUCKET cannot be opened with the S3_* settings: ${cause}`);
    });
}
