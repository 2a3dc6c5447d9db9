export const confirmation = {
  confirm: 'Confirm',
  confirmed: 'Result confirmed.',
  dispute: 'Dispute',
  question: 'Is this score right? It confirms by itself on %{date}.',
  waiting: 'Waiting for an opponent. It confirms by itself on %{date}.',
  needsConnection: 'Answering needs a connection.',
  disputeTitle: 'Dispute this result?',
  disputeMessage: "It won't count for anyone until %{name} corrects it.",
  disputeResult: 'Dispute result',
  reason: 'Reason (optional)',
  reasonExample: 'The second set was 7–5',
  givenReason: 'Reason: “%{reason}”',
  disputed: "This result doesn't count until the player who logged it corrects it.",
  disputedForAuthor:
    'Your opponent disputes this result. Correct it, send it again as it is, or delete it.',
  correctScore: 'Correct the result',
  resultsToConfirm: {
    one: '1 result to confirm',
    other: '%{count} results to confirm',
  },
  loggedScore: '%{name} logged %{score}',
};
