import { Socket } from 'node:net';

/** Sends the writes of one tick in one system call, so pipelined statements wake PostgreSQL once. */
export class BatchingSocket extends Socket {
    write(...parameters) {
        this.cork();
        process.nextTick(() => this.uncork());
        return super.write(...parameters);
    }
}
