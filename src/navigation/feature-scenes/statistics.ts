import type {ComponentType} from 'react';
import type {StatisticsBrowseRoutes} from '@/scenes/feature-routes/statistics';
import {HeadToHeadScene} from '@/scenes/head-to-head/HeadToHeadScene';
import {PlayerDetailScene} from '@/scenes/player-detail/PlayerDetailScene';

export const STATISTICS_BROWSE_SCENES: Record<keyof StatisticsBrowseRoutes, ComponentType> = {
  PlayerDetail: PlayerDetailScene,
  HeadToHead: HeadToHeadScene,
};
