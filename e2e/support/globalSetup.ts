import {startBackendProcess} from '../../dev/testing/startBackendProcess';

/** Serves a production build of the preview in front of a seeded backend, both on free ports. */
export default async function startServers() {
  const {build, preview} = await import('vite');
  const configFile = require.resolve('../../dev/preview/vite.config.mts');
  const [stopBackend] = await Promise.all([
    startBackendProcess({isSeeded: true}),
    build({configFile}),
  ]);
  const server = await preview({configFile, preview: {port: 0}});
  process.env.TRAMLINE_PREVIEW_URL = server.resolvedUrls.local[0];
  return () => Promise.all([server.close(), stopBackend()]);
}
