import {Router} from 'express';
import type {Context} from '../context';

// PLACEHOLDER
export function createSeasonRouter(_context: Context): Router {
  return Router();
}
