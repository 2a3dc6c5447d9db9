export const groups = {
  title: 'Groups',
  fallbackTitle: 'Group',
  create: 'Create group',
  searchLabel: 'Search by name or city',
  myGroups: 'My groups',
  publicGroups: 'Public groups',
  useInviteCode: 'Use an invite code',
  offline: "You're offline. Connect to join a group.",
  memberCount: {
    one: '1 member',
    other: '%{count} members',
  },
  roles: {
    member: 'Member',
    admin: 'Admin',
  },
  organiser: 'Organiser',
  division: 'Division',
  points: 'Points',
  requestCount: {
    one: 'Entry request',
    other: 'Entry requests',
  },
  emptyTitle: 'Play with your club',
  emptyMessage: 'A group has its own ranking, barrage and courts. Join one, or start yours.',
  startGroup: 'Start a group',
  noOtherGroups: 'No other public groups to show.',
  noResultsTitle: 'No groups found',
  noResultsMessage:
    'Try another name or city. To join a private group, ask its admin for the invite code.',
  resetSearch: 'Reset search',
  request: {
    send: 'Request to join',
    sendShort: 'Join',
    sendLabel: 'Request to join %{name}',
    sent: 'Request sent to %{name}',
    count: {
      one: '1 request',
      other: '%{count} requests',
    },
    pending: 'Pending',
    pendingTitle: 'Waiting for approval',
    pendingMessage:
      "We'll let you know when %{name} answers. If you withdraw your request, you can ask again later.",
    withdraw: 'Withdraw request',
    keep: 'Keep waiting',
    withdrawn: 'Request withdrawn',
  },
  join: {
    title: 'Join a group',
    code: 'Invite code',
    codeHint: 'Ask an admin of the group for its 8-character code.',
    codeInvalid: 'An invite code has 8 letters and digits.',
    introTitle: 'Got an invite?',
    introMessage: 'Type or paste the code to find the group.',
    status: {
      none: 'An admin approves your request before you join.',
      pending: "You've already asked to join this group.",
      active: "You're already a member of this group.",
    },
    submit: {
      none: 'Request to join',
      pending: 'Done',
      active: 'Open group',
    },
  },
  tabs: {
    ranking: 'Ranking',
    matches: 'Matches',
    members: 'Members',
    agenda: 'Agenda',
  },
  tabsLabel: 'Group sections',
  ranking: {
    pointCount: {
      one: '1 point',
      other: '%{count} points',
    },
    record: '%{wins} W · %{losses} L · level %{level}',
    entryLabel: '%{name}, %{rank}, %{points}. Wins: %{wins}. Losses: %{losses}',
    ownSummary: 'You: %{rank} · %{points}',
    noOwnPoints: 'You have no points yet',
    rulesTitle: 'How points work',
    win: 'A win',
    loss: 'A loss',
    countedTitle: 'What counts',
    countedMessage:
      "This group's confirmed matches, singles and doubles. A match with a guest earns no points.",
    tiesTitle: 'Tied on points',
    tiesMessage:
      'More wins come first, then the better set difference. Players who are still tied share a rank.',
    emptyTitle: 'First place is open',
    emptyMessage: 'The ranking starts with the first confirmed match between members.',
    inviteTitle: 'Bring your players in',
    inviteMessage: 'Share the invite code, and approve the players who ask to join.',
    invite: 'Invite players',
  },
  matches: {
    emptyTitle: 'No matches yet',
    emptyMessage: 'Matches that members log for this group show up here.',
    log: 'Log a match',
  },
  members: {
    search: {
      one: 'Search 1 member',
      other: 'Search %{count} members',
    },
    level: 'Level %{level}',
    you: 'You',
    noResultsTitle: 'No members found',
    noResultsMessage: 'Nobody in this group has that name.',
  },
  about: {
    title: 'About this group',
  },
  visibility: {
    public: {
      label: 'Public',
      description: 'Anyone can find the group and ask to join.',
    },
    private: {
      label: 'Private',
      description: 'Only players with the invite code can ask to join.',
    },
  },
  confirmation: {
    required: {
      label: 'Results need confirming',
      description: 'A result counts once an opponent confirms it, or after 7 days.',
    },
    optional: {
      label: 'Results count at once',
      description: 'A result counts at once. An opponent has 7 days to dispute it.',
    },
  },
  timeZone: 'Time zone',
  timeZoneHint: 'Court times use this time zone.',
  leave: {
    action: 'Leave group',
    title: 'Leave %{name}?',
    message:
      'Your upcoming bookings are cancelled, and your open barrage fixtures become walkovers. The matches you played stay.',
    confirm: 'Leave',
    done: 'You left %{name}',
    lastAdminTitle: "You're the only admin",
    lastAdminMessage: 'A group needs an admin. Make another member an admin before you leave.',
    chooseAdmin: 'Choose an admin',
    lastMemberMessage:
      'A group needs an admin, and nobody else is here yet. To hide the group from search, make it private.',
    openSettings: 'Open group settings',
  },
};

export const groupsErrors = {
  group_full: 'This group is full.',
  group_limit_reached: "You're in as many groups as you can be. Leave one, or withdraw a request.",
  last_admin: 'A group needs an admin. Make another member an admin first.',
  request_not_pending: 'This request was withdrawn or has already been answered.',
  invite_code_unknown: 'No group has this code. Check it, or ask an admin for the current one.',
};
