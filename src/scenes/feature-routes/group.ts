import type {Group} from '@tramline/domain';

export const GROUP_TABS = ['ranking', 'matches', 'members', 'agenda'] as const;

export type GroupTab = (typeof GROUP_TABS)[number];

export type GroupBrowseRoutes = {
  GroupHome: {
    groupId: string;
    tab?: GroupTab;
    /** The fixture that the agenda books a court for. */
    fixtureId?: string;
  };
  ManageGroup: {groupId: string};
  ManageMembers: {groupId: string};
};

export type GroupFormRoutes = {
  GroupForm: {editedGroup?: Group};
  JoinGroup: {code?: string};
};
