import {Router} from 'express';
import {getProfileId} from '../auth/authenticate';
import type {Context} from '../context';
import {parseId} from '../http/parseId';
import {readUpload} from './readUpload';
import {getJpeg, removePhoto, replacePhoto} from './service';

/** A key's content never changes. The limit makes phones drop a deleted photo. */
const CACHE_SECONDS = 7 * 24 * 60 * 60;

export function createPhotoRouter(context: Context): Router {
  const router = Router();

  router.post('/me/photo', async (request, response) => {
    const upload = await readUpload(request, response);
    response
      .status(201)
      .json({photoKey: await replacePhoto(context, getProfileId(request), upload)});
  });

  router.delete('/me/photo', async (request, response) => {
    await removePhoto(context, getProfileId(request));
    response.status(204).end();
  });

  router.get('/photos/:photoKey', async (request, response) => {
    const jpeg = await getJpeg(context, parseId(request.params.photoKey));
    response.set('Cache-Control', `private, max-age=${CACHE_SECONDS}, immutable`);
    response.type('jpeg').send(jpeg);
  });

  return router;
}
