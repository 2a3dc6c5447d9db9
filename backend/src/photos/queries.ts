import type {Queryable} from '../database/database';

interface Photo {
  profileId: string;
  photoKey: string;
  jpeg: Buffer;
}

/** Returns false for a deleted profile. Its row lock orders parallel changes of the photo. */
export async function updatePhotoKey(
  transaction: Queryable,
  profileId: string,
  photoKey: string | null,
): Promise<boolean> {
  const rows = await transaction.query(
    'UPDATE profiles SET photo_key = $2 WHERE id = $1 AND deleted_at IS NULL RETURNING id',
    [profileId, photoKey],
  );
  return rows.length > 0;
}

export async function upsertPhoto(transaction: Queryable, photo: Photo): Promise<void> {
  await transaction.query(
    `INSERT INTO photos (profile_id, photo_key, jpeg) VALUES ($1, $2, $3)
     ON CONFLICT (profile_id) DO UPDATE SET photo_key = $2, jpeg = $3`,
    [photo.profileId, photo.photoKey, photo.jpeg],
  );
}

export async function deletePhoto(transaction: Queryable, profileId: string): Promise<void> {
  await transaction.query('DELETE FROM photos WHERE profile_id = $1', [profileId]);
}

export async function findJpegByKey(
  database: Queryable,
  photoKey: string,
): Promise<Buffer | undefined> {
  const [photo] = await database.query<Pick<Photo, 'jpeg'>>(
    'SELECT jpeg FROM photos WHERE photo_key = $1',
    [photoKey],
  );
  return photo?.jpeg;
}
