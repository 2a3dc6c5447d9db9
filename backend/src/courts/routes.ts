import {Router} from 'express';
import type {Context} from '../context';

// PLACEHOLDER
export function createCourtRouter(_context: Context): Router {
  return Router();
}
