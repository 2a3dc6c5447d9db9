import sharp from 'sharp';
import {buildPhotoFile, fetchTestPhoto, uploadTestPhoto} from '../../../dev/testing/photoFixtures';
import {setUpTestServer} from '../../../dev/testing/testServer';

const HEIC_BYTES = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
const SVG_TEXT = '<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>';

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await server.createUser();
});

function createImage(width, height, background = 'white') {
  return sharp({create: {width, height, channels: 4, background}});
}

function uploadPhoto(bytes?, type?) {
  return uploadTestPhoto(user, buildPhotoFile(bytes, type), server.url);
}

function fetchPhoto({photoKey}) {
  return fetchTestPhoto(user, photoKey, server.url);
}

async function uploadAndDownload(image) {
  const {body} = await uploadPhoto(await image.toBuffer());
  return sharp(await (await fetchPhoto(body)).arrayBuffer());
}

async function readBrightness(image, left, top) {
  const [red] = await image.extract({left, top, width: 1, height: 1}).raw().toBuffer();
  return red;
}

describe('conversion', () => {
  it.each(['jpeg', 'png', 'webp'])('stores a %s image as a 512 px JPEG', async format => {
    const photo = await uploadAndDownload(createImage(900, 600).toFormat(format));

    expect(await photo.metadata()).toMatchObject({format: 'jpeg', width: 512, height: 512});
  });

  it.each(['image/jpg', 'application/octet-stream'])('accepts a JPEG sent as %s', async type => {
    const jpeg = await createImage(64, 64).jpeg().toBuffer();

    expect((await uploadPhoto(jpeg, type)).status).toBe(201);
  });

  it('moves the left half to the top for EXIF orientation 6', async () => {
    const blackLeftHalf = createImage(32, 64, 'black').extend({right: 32, background: 'white'});

    const photo = await uploadAndDownload(blackLeftHalf.withMetadata({orientation: 6}).jpeg());

    expect(await readBrightness(photo, 500, 10)).toBe(0);
  });

  it('removes the EXIF data, which holds the location', async () => {
    const image = createImage(64, 64).withExif({IFD3: {GPSLatitude: '25/1 25/1 40/1'}});

    const photo = await uploadAndDownload(image.jpeg());

    expect((await photo.metadata()).exif).toBeUndefined();
  });

  it('makes transparent pixels white', async () => {
    const photo = await uploadAndDownload(createImage(64, 64, 'transparent').png());

    expect(await readBrightness(photo, 0, 0)).toBe(255);
  });
});

describe('refused uploads', () => {
  it.each([
    ['HEIC bytes', HEIC_BYTES, 'photo_unreadable'],
    ['a text file', 'not an image', 'photo_unreadable'],
    ['an SVG', SVG_TEXT, 'photo_unreadable'],
    ['an empty file', '', 'invalid_input'],
  ])('returns 422 for %s named photo.jpg', async (_description, bytes, code) => {
    expect(await uploadPhoto(bytes)).toMatchObject({status: 422, body: {error: {code}}});
  });

  it('accepts a photo after one that failed to decode', async () => {
    const truncatedJpeg = (await createImage(900, 600).jpeg().toBuffer()).subarray(0, 1000);

    const responses = [await uploadPhoto(truncatedJpeg), await uploadPhoto()];

    expect(responses.map(({status}) => status)).toEqual([422, 201]);
  });

  it('returns 413 for a file over 10 MB', async () => {
    const response = await uploadPhoto(Buffer.alloc(10 * 1024 * 1024 + 1));

    expect(response).toMatchObject({status: 413, body: {error: {code: 'photo_too_large'}}});
  });

  it('refuses over 50 megapixels from the header alone', async () => {
    const header = (await createImage(10_000, 5_001).png().toBuffer()).subarray(0, 1000);

    const response = await uploadPhoto(header);

    expect(response).toMatchObject({status: 422, body: {error: {code: 'photo_too_large'}}});
  });

  it.each([
    ['application/json', '{}', 422],
    ['multipart/form-data', '', 400],
    ['multipart/form-data; boundary=x', '--x\r\nContent-Dispos', 400],
  ])('answers a %s body of %j with %i', async (contentType, body, expectedStatus) => {
    const headers = {
      Authorization: `Bearer ${user.session.accessToken}`,
      'Content-Type': contentType,
    };

    const response = await fetch(`${server.url}/me/photo`, {method: 'POST', headers, body});

    expect(response.status).toBe(expectedStatus);
  });

  it('keeps the current photo', async () => {
    const {body: photo} = await uploadPhoto();

    await uploadPhoto('not an image');

    expect((await user.get('/me')).body.photoKey).toBe(photo.photoKey);
  });
});

describe('stored photos', () => {
  it('returns 401 without a token', async () => {
    const {body: photo} = await uploadPhoto();

    expect((await server.client.get(`/photos/${photo.photoKey}`)).status).toBe(401);
  });

  it('lets only the phone cache a photo', async () => {
    const {headers} = await fetchPhoto((await uploadPhoto()).body);

    expect(headers.get('Cache-Control')).toBe('private, max-age=604800, immutable');
  });

  it.each([
    ['replaced', () => uploadPhoto()],
    ['removed', () => user.delete('/me/photo')],
  ])('returns 404 for a %s photo', async (_description, changePhoto) => {
    const {body: photo} = await uploadPhoto();

    await changePhoto();

    expect((await fetchPhoto(photo)).status).toBe(404);
  });

  it('returns 404 for a malformed key', async () => {
    expect((await user.get('/photos/%00')).status).toBe(404);
  });

  it("serves the profile's photo after parallel uploads", async () => {
    await Promise.all(Array.from({length: 5}, () => uploadPhoto()));

    expect((await fetchPhoto((await user.get('/me')).body)).status).toBe(200);
  });
});
