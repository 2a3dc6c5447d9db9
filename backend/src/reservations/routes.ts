import {Router} from 'express';
import type {Context} from '../context';

// PLACEHOLDER
export function createReservationRouter(_context: Context): Router {
  return Router();
}
