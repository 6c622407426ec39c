// These tests need programs and rights that `npm test` does not ask for. .ci/run provides them.
export function readTestVariable(name) {
    if (!process.env[name]) {
        throw new Error(`${name} is not set. .ci/run shows how to set it.`);
    }
    return process.env[name];
}
