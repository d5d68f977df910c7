import { setTimeout as delay } from 'node:timers/promises';
import fastifyPlugin from 'fastify-plugin';

/**
 * Runs background jobs while the server listens. Every instance runs every job, so a job claims
 * its work in the database. Shutdown waits for the runs in progress.
 */
async function registerScheduler(app) {
  const jobs = new Map();
  const shutdownController = new AbortController();
  const { signal } = shutdownController;
  let jobLoops = [];

  async function repeatJob({ name, intervalMs, run }) {
    while (!signal.aborted) {
      try {
        await run();
      } catch (error) {
        app.log.error({ err: error, job: name }, 'Job failed');
      }
      // The timer rejects only when shutdown aborts it.
      await delay(intervalMs, undefined, { signal }).catch(() => {});
    }
  }

  app.decorate('scheduleJob', job => jobs.set(job.name, job));
  app.decorate('runJob', name => jobs.get(name).run());

  app.addHook('onListen', async () => {
    jobLoops = [...jobs.values()].map(repeatJob);
  });
  app.addHook('preClose', async () => {
    shutdownController.abort();
    await Promise.all(jobLoops);
  });
}

export default fastifyPlugin(registerScheduler, { name: 'scheduler' });
