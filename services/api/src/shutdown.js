const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** On SIGINT or SIGTERM, finishes the requests and jobs in progress and then exits. */
export function closeOnSignals(app) {
  async function closeApp() {
    setTimeout(() => {
      app.log.error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS);
    // A keep-alive connection that is busy now would stay open after its response.
    setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    await app.close();
    process.exit(0);
  }

  process.on('SIGINT', closeApp);
  process.on('SIGTERM', closeApp);
}
