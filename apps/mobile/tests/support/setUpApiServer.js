import { startApiServer } from './apiServer.cjs';

/** Runs an API server for the tests of the calling file. Its methods exist once they start. */
export function setUpApiServer() {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startApiServer());
  });
  afterAll(() => server.stop());
  return server;
}
