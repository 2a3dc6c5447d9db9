import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';
import path from 'node:path';
import backendPackage from '../backend/package.json';
import {LOOPBACK_HTTP_CONFIG} from './context';

/** Those of `npm run backend`. npm itself would not pass signals on. */
const NODE_ARGUMENTS = backendPackage.scripts.start.split(' ').slice(1);

export interface ProductionApi {
  url: string;
  process: ChildProcess;
}

const DEFAULT_SETTINGS = {
  ...LOOPBACK_HTTP_CONFIG,
  MAIL_FROM: 'Tramline <no-reply@example.com>',
};

/** Runs the production entry point in a child process, on a free loopback port. */
export async function spawnProductionApi(settings: Record<string, string>): Promise<ProductionApi> {
  // The default SMTP_URL is a listener that drops each connection, so no mail reaches a real server.
  const smtpListener = createServer(socket => socket.destroy()).unref();
  await once(smtpListener.listen(0, '127.0.0.1'), 'listening');
  const smtpUrl = `smtp://127.0.0.1:${(smtpListener.address() as AddressInfo).port}`;

  const entries = Object.entries({...DEFAULT_SETTINGS, SMTP_URL: smtpUrl, ...settings}).map(
    ([name, value]) => [name, String(value)],
  );
  const child = spawn(process.execPath, NODE_ARGUMENTS, {
    cwd: path.join(__dirname, '../backend'),
    env: {...process.env, ...Object.fromEntries(entries)},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  child.once('exit', () => smtpListener.close());

  return new Promise((resolve, reject) => {
    child.once('exit', code => reject(new Error(`API process exited with code ${code}`)));
    child.stdout.on('data', (output: Buffer) => {
      const address = output.toString().match(/listening on ([\d.:]+)/)?.[1];
      if (address) {
        resolve({url: `http://${address}`, process: child});
      }
    });
  });
}
