export type GroupBrowseRoutes = {
  GroupHome: {
    groupId: string;
    tab?: 'ranking' | 'matches' | 'members' | 'agenda';
    /** The fixture that the agenda books a court for. */
    fixtureId?: string;
  };
  ManageGroup: {groupId: string};
};

export type GroupFormRoutes = {
  JoinGroup: {code?: string};
};
