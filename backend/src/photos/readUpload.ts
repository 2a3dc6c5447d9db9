import {promisify} from 'node:util';
import type {Request, Response} from 'express';
import multer, {MulterError} from 'multer';
import {createViolationError, HttpError} from '../http/errors';

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

const parseMultipartBody = promisify(
  multer({limits: {fileSize: MAX_PHOTO_BYTES, fieldSize: 1024, parts: 5}}).single('photo'),
);

function createMissingPhotoError(): HttpError {
  const message = 'photo must be the only file of a multipart body, and not empty';
  return createViolationError([{code: 'invalid_input', field: 'photo', message}]);
}

function convertMultipartError(error: unknown): HttpError {
  if (!(error instanceof MulterError)) {
    return new HttpError(400, 'malformed_request', 'multipart body cannot be decoded');
  }
  return error.code === 'LIMIT_FILE_SIZE'
    ? new HttpError(413, 'photo_too_large', `photo exceeds ${MAX_PHOTO_BYTES} bytes`)
    : createMissingPhotoError();
}

/** Returns the bytes of the multipart field `photo`. */
export async function readUpload(request: Request, response: Response): Promise<Buffer> {
  try {
    await parseMultipartBody(request, response);
  } catch (error) {
    throw convertMultipartError(error);
  }
  if (!request.file?.size) {
    throw createMissingPhotoError();
  }
  return request.file.buffer;
}
