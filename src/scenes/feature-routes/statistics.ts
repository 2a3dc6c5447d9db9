export type StatisticsBrowseRoutes = {
  PlayerDetail: {groupId: string; profileId: string};
};
