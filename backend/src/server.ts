import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {createApp} from './app';
import type {HttpConfig} from './config';
import type {Context} from './context';
import {startJobs} from './jobs';

/** Above the usual 60 seconds of a proxy, which could otherwise reuse a connection as it closes. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface RunningServer {
  port: number;
  /** Finishes the requests and jobs in flight, then closes the database. */
  stop(): Promise<void>;
}

export async function startServer(context: Context, config: HttpConfig): Promise<RunningServer> {
  const server = createApp(context, config).listen(config.PORT, config.HOST);
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server, 'listening');
  const stopJobs = startJobs(context);

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      // close() ends only idle connections, and a proxy would go on using the others.
      server.prependListener('request', (_request, response) =>
        response.setHeader('Connection', 'close'),
      );
      server.keepAliveTimeout = 1;
      await Promise.all([once(server.close(), 'close'), stopJobs()]);
      await context.database.close();
    },
  };
}
