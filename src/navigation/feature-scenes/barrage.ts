import type {ComponentType} from 'react';
import {BarrageScene} from '@/scenes/barrage/BarrageScene';
import type {BarrageBrowseRoutes, BarrageFormRoutes} from '@/scenes/feature-routes/barrage';

export const BARRAGE_BROWSE_SCENES: Record<keyof BarrageBrowseRoutes, ComponentType> = {
  Barrage: BarrageScene,
};

export const BARRAGE_FORM_SCENES: Record<keyof BarrageFormRoutes, ComponentType> = {};
