import { buffer } from 'node:stream/consumers';
import {
    DeleteObjectCommand,
    GetObjectCommand,
    HeadBucketCommand,
    HeadObjectCommand,
    PutObjectCommand,
    S3Client,
} from '@aws-sdk/client-s3';

/** A media store in an S3-compatible bucket. An unusable bucket fails here, not at the first upload. */
export async function openS3Store({ bucket, endpoint, region, accessKeyId, secretAccessKey }) {
    const client = new S3Client({
        endpoint,
        region,
        credentials: { accessKeyId, secretAccessKey },
        // Many compatible stores support neither bucket host names nor trailing checksums.
        forcePathStyle: endpoint !== undefined,
        requestChecksumCalculation: 'WHEN_REQUIRED',
        responseChecksumValidation: 'WHEN_REQUIRED',
        // A download holds its socket for as long as the phone takes, so the default of 50 would stall others.
        requestHandler: {
            connectionTimeout: 10_000,
            socketTimeout: 120_000,
            httpAgent: { maxSockets: Infinity },
            httpsAgent: { maxSockets: Infinity },
        },
    });
    await client.send(new HeadBucketCommand({ Bucket: bucket }));

    return {
        async putObject(name, stream, sizeBytes) {
            const abortController = new AbortController();
            stream.once('error', () => abortController.abort());
            const command = new PutObjectCommand({ Bucket: bucket, Key: name, Body: stream, ContentLength: sizeBytes });
            await client.send(command, { abortSignal: abortController.signal }).finally(() => stream.destroy());
        },

        async getObjectSize(name) {
            return (await client.send(new HeadObjectCommand({ Bucket: bucket, Key: name }))).ContentLength;
        },

        async openObject(name, range) {
            const rangeHeader = range && `bytes=${range.start}-${range.end}`;
            return (await client.send(new GetObjectCommand({ Bucket: bucket, Key: name, Range: rangeHeader }))).Body;
        },

        async readObject(name) {
            return buffer((await client.send(new GetObjectCommand({ Bucket: bucket, Key: name }))).Body);
        },

        async deleteObject(name) {
            await client.send(new DeleteObjectCommand({ Bucket: bucket, Key: name }));
        },
    };
}
