import {once} from 'node:events';
import {createServer} from 'node:http';
import type {FakeMailer} from '../stand-ins/fakeMailer';

/** Serves the codes of `mailer` to other processes, on a free loopback port. Returns its URL. */
export async function startMailbox(mailer: FakeMailer) {
  const server = createServer((request, response) =>
    response.end(mailer.getLastCode(decodeURIComponent(request.url.slice(1)))),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

/** Returns the last code that the shared test backend has sent to `email`. */
export async function fetchLastCode(email: string) {
  const response = await fetch(`${process.env.TRAMLINE_MAILBOX_URL}/${encodeURIComponent(email)}`);
  return response.text();
}

export function buildWrongCode(correctCode: string) {
  return correctCode === '481516' ? '234200' : '481516';
}
