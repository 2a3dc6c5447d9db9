export const matchDetail = {
  title: 'Match',
  youWon: 'You won',
  sideWon: {
    one: '%{names} won',
    other: '%{names} won',
  },
  loggedBy: 'Logged by %{name}',
  loggedByYou: 'Logged by you',
  groupMatch: 'Group match',
  rematch: 'Rematch',
  deleteTitle: 'Delete this match?',
  deleteMessage:
    "It leaves every player's history, and stats and levels are recalculated. This can't be undone.",
  deleteMatch: 'Delete match',
  deleted: 'Match deleted.',
  waitingMessage: "Saved on this phone. It syncs by itself when you're connected.",
  saveAnyway: 'Save anyway',
  sameMatch: 'Same match',
  fixMatch: 'Fix match',
  discardTitle: "Discard what didn't sync?",
  discardMessage: 'This change is only on this phone. Anything that synced earlier stays as it is.',
  discardChange: 'Discard change',
};
