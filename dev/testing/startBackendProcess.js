const {fork} = require('node:child_process');
const {once} = require('node:events');

/** Starts the test run's backend, publishes it in the environment, and returns its stop function. */
async function startBackendProcess({isSeeded}) {
  const child = fork(require.resolve('./backendProcess.ts'), isSeeded ? ['--seed'] : [], {
    execArgv: ['--import', 'tsx'],
  });
  const {apiUrl, mailboxUrl, databasePrefix} = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', code => reject(new Error(`test backend exited with code ${code}`)));
  });
  process.env.TRAMLINE_API_URL = apiUrl;
  process.env.TRAMLINE_MAILBOX_URL = mailboxUrl;
  process.env.TRAMLINE_DATABASE_PREFIX = databasePrefix;

  return async () => {
    child.disconnect();
    await once(child, 'exit');
  };
}

module.exports = {startBackendProcess};
