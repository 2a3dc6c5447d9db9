import type {ComponentType} from 'react';
import {BarrageScene} from '@/scenes/barrage/BarrageScene';
import {CloseSeasonScene} from '@/scenes/close-season/CloseSeasonScene';
import type {BarrageBrowseRoutes, BarrageFormRoutes} from '@/scenes/feature-routes/barrage';
import {ManageSeasonsScene} from '@/scenes/manage-seasons/ManageSeasonsScene';
import {SeasonFormScene} from '@/scenes/season-form/SeasonFormScene';
import {SeasonPlayerScene} from '@/scenes/season-players/SeasonPlayerScene';
import {SeasonPlayersScene} from '@/scenes/season-players/SeasonPlayersScene';

export const BARRAGE_BROWSE_SCENES: Record<keyof BarrageBrowseRoutes, ComponentType> = {
  Barrage: BarrageScene,
  ManageSeasons: ManageSeasonsScene,
  CloseSeason: CloseSeasonScene,
  SeasonPlayers: SeasonPlayersScene,
  SeasonPlayer: SeasonPlayerScene,
};

export const BARRAGE_FORM_SCENES: Record<keyof BarrageFormRoutes, ComponentType> = {
  SeasonForm: SeasonFormScene,
};
