import type {ComponentType} from 'react';
import {BlockFormScene} from '@/scenes/block-form/BlockFormScene';
import {BookingRulesScene} from '@/scenes/booking-rules/BookingRulesScene';
import {CourtDetailScene} from '@/scenes/court-detail/CourtDetailScene';
import {CourtFormScene} from '@/scenes/court-form/CourtFormScene';
import {CourtsScene} from '@/scenes/courts/CourtsScene';
import type {CourtBrowseRoutes, CourtFormRoutes} from '@/scenes/feature-routes/court';
import {ReservationDetailScene} from '@/scenes/reservation-detail/ReservationDetailScene';
import {ReservationsScene} from '@/scenes/reservations/ReservationsScene';

export const COURT_BROWSE_SCENES: Record<keyof CourtBrowseRoutes, ComponentType> = {
  Reservations: ReservationsScene,
  ReservationDetail: ReservationDetailScene,
  Courts: CourtsScene,
  CourtDetail: CourtDetailScene,
};

export const COURT_FORM_SCENES: Record<keyof CourtFormRoutes, ComponentType> = {
  CourtForm: CourtFormScene,
  BlockForm: BlockFormScene,
  BookingRules: BookingRulesScene,
};
