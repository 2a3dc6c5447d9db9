export const tabs = {
  home: 'Home',
  matches: 'Matches',
  statistics: 'Stats',
  groups: 'Groups',
  match: 'Match',
  addMatch: 'Add match',
};
