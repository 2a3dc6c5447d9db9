import type {Court, Group} from '@tramline/domain';

export type CourtBrowseRoutes = {
  Reservations: undefined;
  ReservationDetail: {reservationId: string};
  Courts: {groupId: string};
  CourtDetail: {groupId: string; courtId: string};
};

export type CourtFormRoutes = {
  CourtForm: {groupId: string; editedCourt?: Court};
  /** The dates and the time are the group's. */
  BlockForm: {court: Court; today: string; startsOn: string; startTime: string};
  BookingRules: {group: Group};
};
