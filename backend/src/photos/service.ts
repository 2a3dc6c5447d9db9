import {randomUUID} from 'node:crypto';
import type {Context} from '../context';
import {createNotFoundError} from '../http/errors';
import {convertPhoto} from './convertPhoto';
import {deletePhoto, findJpegByKey, updatePhotoKey, upsertPhoto} from './queries';

/** Returns the new photo's key. */
export async function replacePhoto(
  {database}: Context,
  profileId: string,
  upload: Buffer,
): Promise<string> {
  const jpeg = await convertPhoto(upload);
  const photoKey = randomUUID();
  await database.runTransaction(async transaction => {
    if (!(await updatePhotoKey(transaction, profileId, photoKey))) {
      throw createNotFoundError('profile', profileId);
    }
    await upsertPhoto(transaction, {profileId, photoKey, jpeg});
  });
  return photoKey;
}

export function removePhoto({database}: Context, profileId: string): Promise<void> {
  return database.runTransaction(async transaction => {
    await updatePhotoKey(transaction, profileId, null);
    await deletePhoto(transaction, profileId);
  });
}

export async function getJpeg({database}: Context, photoKey: string): Promise<Buffer> {
  const jpeg = await findJpegByKey(database, photoKey);
  if (!jpeg) {
    throw createNotFoundError('photo', photoKey);
  }
  return jpeg;
}
