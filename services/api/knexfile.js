import { createKnexConfig } from './src/db/connection.js';

if (!process.env.DATABASE_URL) {
  throw new Error('DATABASE_URL is required');
}

export default createKnexConfig({ url: process.env.DATABASE_URL });
