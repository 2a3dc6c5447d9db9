export type CourtBrowseRoutes = {
  ReservationDetail: {reservationId: string};
};

export type CourtFormRoutes = {};
