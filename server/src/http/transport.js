import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { ApiError } from '@chalkline/domain/errors';
import proxyAddress from 'proxy-addr';
import { ConfigurationError } from '../config.js';

function parseVariable(config, name, parseValue) {
    try {
        return parseValue(config[name]);
    } catch (error) {
        throw new ConfigurationError(`${name} is invalid: ${error.message}`);
    }
}

function compileProxyList(text = '') {
    return proxyAddress.compile(text.split(/[\s,]+/).filter(Boolean));
}

/** Returns how requests reach the server: over its own TLS, or through a declared TLS proxy. */
export function createProductionTransport(config) {
    const isTrustedProxy = parseVariable(config, 'TRUST_PROXY', compileProxyList);
    if (config.TLS_CERT_FILE) {
        const cert = parseVariable(config, 'TLS_CERT_FILE', readFileSync);
        const key = parseVariable(config, 'TLS_KEY_FILE', readFileSync);
        return {
            isTrustedProxy,
            createServer: (app) => https.createServer({ cert, key, minVersion: 'TLSv1.2' }, app),
            acceptsRequest: () => true,
        };
    }
    return {
        isTrustedProxy,
        createServer: (app) => http.createServer(app),
        acceptsRequest: (request) =>
            isTrustedProxy(request.socket.remoteAddress, 0) && request.headers['x-forwarded-proto'] === 'https',
    };
}

export function requireSecureTransport(transport) {
    return (request, response, next) => {
        if (!transport.acceptsRequest(request)) {
            throw new ApiError(403, 'https_required', 'The request did not arrive as HTTPS through a trusted proxy');
        }
        next();
    };
}
