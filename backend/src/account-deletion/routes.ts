import {Router} from 'express';
import type {Context} from '../context';

// PLACEHOLDER
export function createAccountDeletionRouter(_context: Context): Router {
  return Router();
}
