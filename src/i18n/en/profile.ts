export const profile = {
  setupTitle: 'Set up your profile',
  setupSubtitle: 'This is how your groups will see you.',
  editTitle: 'Edit profile',
  saveAndContinue: 'Save and continue',
  useAnotherAccount: 'Use another account',
  photo: {
    title: 'Profile photo',
    sources: {camera: 'Take a photo', gallery: 'Choose a photo'},
    change: 'Change photo',
    remove: 'Remove photo',
    failures: {
      cancelled: 'No photo chosen',
      permission: 'Tramline has no access',
      camera_unavailable: "The camera isn't available",
      others: "That photo didn't open",
    },
    accessHint:
      "You can allow the camera and photos in your phone's settings, or skip this for now.",
    openSettings: 'Open settings',
    skip: 'Skip',
    uploadFailed: "Your profile is saved, but the photo didn't upload.",
  },
  name: 'Name',
  nameInvalid: 'Enter a name of 2 to 40 characters.',
  hand: 'Playing hand',
  hands: {
    left: 'Left',
    right: 'Right',
  },
  startingLevel: 'Starting level',
  lockedLevel: 'Fixed at %{level}',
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
