export type BarrageBrowseRoutes = {
  /** Opens on the newest started season and on the user's own division, unless others are named. */
  Barrage: {groupId: string; seasonId?: string; divisionRank?: number};
  ManageSeasons: {groupId: string};
  CloseSeason: {seasonId: string};
  SeasonPlayers: {seasonId: string};
  SeasonPlayer: {seasonId: string; profileId: string};
};

export type BarrageFormRoutes = {
  SeasonForm: {groupId: string; draftId?: string};
};
