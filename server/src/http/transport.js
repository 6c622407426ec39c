import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { createSecureContext } from 'node:tls';
import { ApiError } from '@chalkline/domain/errors';
import proxyAddress from 'proxy-addr';
import { parseVariable } from '../config.js';

function readCertificate(filePath) {
    const cert = readFileSync(filePath);
    // Throws unless the file holds a PEM certificate chain.
    createSecureContext({ cert });
    return cert;
}

function readPrivateKey(filePath, cert) {
    const key = readFileSync(filePath);
    if (!new X509Certificate(cert).checkPrivateKey(createPrivateKey(key))) {
        throw new Error('the key does not belong to the certificate in TLS_CERT_FILE');
    }
    return key;
}

function compileProxyList(text = '') {
    return proxyAddress.compile(text.split(/[\s,]+/).filter(Boolean));
}

/** Returns how requests reach the server: over its own TLS, or through a declared TLS proxy. */
export function createProductionTransport(config) {
    const isTrustedProxy = parseVariable(config, 'TRUST_PROXY', compileProxyList);
    if (config.TLS_CERT_FILE) {
        const cert = parseVariable(config, 'TLS_CERT_FILE', readCertificate);
        const key = parseVariable(config, 'TLS_KEY_FILE', (filePath) => readPrivateKey(filePath, cert));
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
