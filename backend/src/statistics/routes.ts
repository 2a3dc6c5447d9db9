import {Router} from 'express';
import type {Context} from '../context';

// PLACEHOLDER
export function createStatisticsRouter(_context: Context): Router {
  return Router();
}
