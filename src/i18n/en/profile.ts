export const profile = {
  setupTitle: 'Set up your profile',
  setupSubtitle: 'This is how your groups will see you.',
  editTitle: 'Edit profile',
  saveAndContinue: 'Save and continue',
  useAnotherAccount: 'Use another account',
  name: 'Name',
  nameInvalid: 'Enter a name of 2 to 40 characters.',
  hand: 'Playing hand',
  hands: {
    left: 'Left',
    right: 'Right',
  },
  startingLevel: 'Starting level',
  lowerLevel: 'Lower level',
  raiseLevel: 'Raise level',
  setLevel: 'Set level to %{level}',
  bands: {
    beginner: {
      name: 'Beginner',
      description: "You're learning to get the ball in play.",
    },
    improver: {
      name: 'Improver',
      description: 'You can serve and keep a slow rally going.',
    },
    intermediate: {
      name: 'Intermediate',
      description: 'You rally steadily and can aim most shots.',
    },
    advanced: {
      name: 'Advanced',
      description: 'You use spin, depth and a plan to win points.',
    },
    expert: {
      name: 'Expert',
      description: 'You compete in tournaments with a complete game.',
    },
    elite: {
      name: 'Elite',
      description: 'You have played at national or professional level.',
    },
  },
};
