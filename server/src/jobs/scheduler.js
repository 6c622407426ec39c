import { Cron } from 'croner';

/** Runs `job.run(context)` unless another server process is running it. Returns whether it ran. */
export async function runJobExclusively(context, job) {
    const client = await context.pool.connect();
    try {
        const { rows } = await client.query('SELECT pg_try_advisory_lock(hashtext($1)) AS "isLocked"', [job.name]);
        if (rows[0].isLocked) {
            await job.run(context).finally(() => client.query('SELECT pg_advisory_unlock(hashtext($1))', [job.name]));
        }
        return rows[0].isLocked;
    } finally {
        client.release();
    }
}

/** Schedules each `{ name, cronPattern, run }`. A job must be safe to repeat. */
export function startJobs(context, jobs) {
    const activeRuns = new Map();

    function runJob(job) {
        const run = runJobExclusively(context, job).catch((error) =>
            context.logger.error({ error, job: job.name }, 'Job failed'),
        );
        activeRuns.set(job.name, run);
        return run;
    }

    const schedules = jobs.map((job) => new Cron(job.cronPattern, { protect: true }, () => runJob(job)));

    return {
        async stop() {
            schedules.forEach((schedule) => schedule.stop());
            await Promise.all(activeRuns.values());
        },
    };
}
