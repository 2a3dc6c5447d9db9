import {Router} from 'express';
import type {Context} from '../context';

// PLACEHOLDER
export function createPhotoRouter(_context: Context): Router {
  return Router();
}
