import type {TestUser} from './testUser';

/** A green PNG of one pixel. */
const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWNgaGAAAAEEAIEl6+oTAAAAAElFTkSuQmCC',
  'base64',
);

function buildHeaders({session}: TestUser) {
  return {Authorization: `Bearer ${session.accessToken}`};
}

export function buildPhotoFile(bytes: Buffer | string = PNG_BYTES, type = 'image/jpeg') {
  return new File([bytes], 'photo.jpg', {type});
}

export async function uploadTestPhoto(
  user: TestUser,
  file = buildPhotoFile(),
  apiUrl = process.env.TRAMLINE_API_URL,
) {
  const body = new FormData();
  body.append('photo', file);
  const response = await fetch(`${apiUrl}/me/photo`, {
    method: 'POST',
    headers: buildHeaders(user),
    body,
  });
  return {status: response.status, body: await response.json()};
}

export function fetchTestPhoto(user: TestUser, photoKey: string, apiUrl: string) {
  return fetch(`${apiUrl}/photos/${photoKey}`, {headers: buildHeaders(user)});
}
