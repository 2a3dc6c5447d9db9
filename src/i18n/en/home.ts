export const home = {
  greeting: 'Hi, %{name}',
  yourLevel: 'Your level',
  levelHint: 'It moves when you play other members.',
  trendPeriod: 'in %{dayCount} days',
  lastResults: {one: 'Last match', other: 'Last %{count}'},
  lastMatches: 'Last matches',
  joinGroup: 'Join or create a group',
  joinGroupHint: 'Rankings, barrage and court booking',
  needsAttention: {
    one: '1 match needs attention',
    other: '%{count} matches need attention',
  },
  needsAttentionHint: 'Kept on this phone until you decide',
};
