import { z } from 'zod';

export class ConfigurationError extends Error {}

const textSchema = z.string('is not set');

const databaseSchema = z.object({
    DATABASE_URL: textSchema.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
});

const serverSchema = databaseSchema
    .extend({
        HOST: textSchema.default('0.0.0.0'),
        PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(8443),
        JWT_SECRET: textSchema.min(32, 'must have 32 or more characters'),
        MEDIA_DIRECTORY: textSchema.optional(),
        S3_BUCKET: textSchema.optional(),
        S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'must be an http(s) URL' }).optional(),
        S3_REGION: textSchema.default('us-east-1'),
        S3_ACCESS_KEY_ID: textSchema.optional(),
        S3_SECRET_ACCESS_KEY: textSchema.optional(),
        TLS_CERT_FILE: textSchema.optional(),
        TLS_KEY_FILE: textSchema.optional(),
        TRUST_PROXY: textSchema.optional(),
    })
    .refine((config) => Boolean(config.MEDIA_DIRECTORY) !== Boolean(config.S3_BUCKET), {
        path: ['MEDIA_DIRECTORY'],
        error: 'or S3_BUCKET must be set, but not both',
    })
    .refine((config) => !config.S3_BUCKET || (config.S3_ACCESS_KEY_ID && config.S3_SECRET_ACCESS_KEY), {
        path: ['S3_ACCESS_KEY_ID'],
        error: 'and S3_SECRET_ACCESS_KEY must both be set for S3_BUCKET',
    })
    .refine((config) => config.TLS_KEY_FILE || !config.TLS_CERT_FILE, {
        path: ['TLS_KEY_FILE'],
        error: 'is not set, but TLS_CERT_FILE is',
    })
    .refine((config) => config.TLS_CERT_FILE || !config.TLS_KEY_FILE, {
        path: ['TLS_CERT_FILE'],
        error: 'is not set, but TLS_KEY_FILE is',
    })
    .refine((config) => config.TLS_CERT_FILE || config.TLS_KEY_FILE || config.TRUST_PROXY, {
        path: ['TLS_CERT_FILE'],
        error: 'and TLS_KEY_FILE must both be set, unless TRUST_PROXY names a TLS proxy',
    });

function parseEnvironment(schema, environment) {
    const setVariables = Object.entries(environment).filter(([, value]) => value !== '');
    const result = schema.safeParse(Object.fromEntries(setVariables));
    if (!result.success) {
        throw new ConfigurationError(
            result.error.issues.map((issue) => `${issue.path[0]} ${issue.message}`).join('\n'),
        );
    }
    return result.data;
}

export function readDatabaseUrl(environment) {
    return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}

export function readServerConfig(environment) {
    return parseEnvironment(serverSchema, environment);
}

/** Returns `parseValue(config[name])`. If that throws, the error names the variable. */
export function parseVariable(config, name, parseValue) {
    try {
        return parseValue(config[name]);
    } catch (error) {
        throw new ConfigurationError(`${name} is invalid: ${error.message}`);
    }
}
