import type {Player} from '@tramline/domain';

export type StatisticsBrowseRoutes = {
  PlayerDetail: {groupId: string; profileId: string};
  HeadToHead: {opponent: Player};
};
