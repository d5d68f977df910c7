import { createDatabase } from '../src/db/connection.js';
import { setEditorFlag } from '../src/services/editor/editorFlag.js';

const USAGE = 'Usage: DATABASE_URL=<url> npm run editor -- <grant|revoke> <email>';

async function runCommand([action, email, ...extraArguments], databaseUrl) {
  if (!['grant', 'revoke'].includes(action) || !email || extraArguments.length || !databaseUrl) {
    throw new Error(USAGE);
  }
  const database = createDatabase({ url: databaseUrl });
  try {
    const user = await setEditorFlag({ database }, { email, isEditor: action === 'grant' });
    if (!user) {
      throw new Error(`No account has the address ${email}; it must sign in once first`);
    }
    return `${user.email} is ${user.isEditor ? 'an editor' : 'not an editor'}`;
  } finally {
    await database.destroy();
  }
}

try {
  console.log(await runCommand(process.argv.slice(2), process.env.DATABASE_URL));
} catch (error) {
  // A refused connection to a host with several addresses has a code and an empty message.
  console.error(error.message || `The database at DATABASE_URL is unreachable (${error.code})`);
  process.exitCode = 1;
}
