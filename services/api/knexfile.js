import { createKnexConfig } from './src/db/connection.js';

if (!process.env.DATABASE_URL) {
  throw new Error('DATABASE_URL is required');
}

// A migration of a large table may take longer than any request should.
export default createKnexConfig({ url: process.env.DATABASE_URL, statementTimeoutMs: 0 });
