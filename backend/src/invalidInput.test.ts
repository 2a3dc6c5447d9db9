import fc from 'fast-check';
import {LOOPBACK_HTTP_CONFIG} from '../../dev/context';
import {createSampleRequests} from '../../dev/testing/sampleRequests';
import {setUpTestServer} from '../../dev/testing/testServer';
import {createApp} from './app';

const RUNS_PER_FIELD = Number(process.env.INVALID_INPUT_RUNS_PER_FIELD ?? 12);

function encodeCursor(key) {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

const INVALID_VALUES = [
  ...[undefined, null, true, [], [null], [[]], {}, {length: 1e9}],
  ...[0, -1, 0.5, 32_768, 2 ** 31, 2 ** 53 - 1, 1e308, '1e999', 'NaN'],
  ...['', ' ', 'a\0b', '\ud800', '%', "'; --", 'constructor', 'ﷺ'.repeat(40), 'a'.repeat(5_000)],
  ...['2026-02-30', '0000-01-01', '9999-12-31', '1970-01-01', '24:00', '25:61'],
  ...['0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59', '2026-06-17T18:00:00.0001Z'],
  '00000000-0000-0000-0000-000000000000',
  ...[null, -1, 2 ** 53 - 1, {playedOn: '9999-12-31', arrivalOrder: 1e30}].map(encodeCursor),
];

const server = setUpTestServer();

function listRoutes({stack}) {
  return stack.flatMap(({route, handle}) => {
    if (route) {
      return Object.keys(route.methods).map(method => `${method.toUpperCase()} ${route.path}`);
    }
    return handle.stack ? listRoutes(handle) : [];
  });
}

function listFieldPaths(value) {
  return typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, child]) => [
        [key],
        ...listFieldPaths(child).map(path => [key, ...path]),
      ])
    : [];
}

function replaceField(value, [key, ...remainingPath], replacement) {
  if (key === undefined) {
    return replacement;
  }
  const copy = Array.isArray(value) ? [...value] : {...value};
  return Object.assign(copy, {[key]: replaceField(value[key], remainingPath, replacement)});
}

function buildUrl(pathPattern, {params, query}) {
  const path = pathPattern.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(String(params?.[name]).toWellFormed()),
  );
  return `${path}?${new URLSearchParams(Object.entries(query ?? {}).slice(0, 20))}`;
}

it.each(listRoutes(createApp(server.context, LOOPBACK_HTTP_CONFIG).router))(
  'answers no invalid input to %s with a 5xx',
  async route => {
    const [method, pathPattern] = route.split(' ');
    const {admin, params, requestsByRoute} = await createSampleRequests(server);
    const routeParams = Object.entries(params).filter(([name]) => pathPattern.includes(`:${name}`));
    const sample = {params: Object.fromEntries(routeParams), ...requestsByRoute[route]};
    expect(routeParams).toHaveLength(pathPattern.split(':').length - 1);

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...listFieldPaths(sample)),
        fc.constantFrom(...INVALID_VALUES),
        async (fieldPath, value) => {
          // Under an id that is already stored, a post is a repeat and its other fields are not used.
          const validRequest = sample.body?.id
            ? replaceField(sample, ['body', 'id'], crypto.randomUUID())
            : sample;
          const request = replaceField(validRequest, fieldPath, value);

          const {status} = await admin.sendRequest(
            method,
            buildUrl(pathPattern, request),
            request.body,
          );

          expect(status).toBeLessThan(500);
        },
      ),
      {seed: 2_027, numRuns: RUNS_PER_FIELD * listFieldPaths(sample).length},
    );
  },
);
