import type {ComponentType} from 'react';
import type {CourtBrowseRoutes, CourtFormRoutes} from '@/scenes/feature-routes/court';
import {ReservationDetailScene} from '@/scenes/reservation-detail/ReservationDetailScene';

export const COURT_BROWSE_SCENES: Record<keyof CourtBrowseRoutes, ComponentType> = {
  ReservationDetail: ReservationDetailScene,
};

export const COURT_FORM_SCENES: Record<keyof CourtFormRoutes, ComponentType> = {};
