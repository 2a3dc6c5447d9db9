export type BarrageBrowseRoutes = {
  Barrage: {groupId: string; seasonId?: string};
};

export type BarrageFormRoutes = {};
