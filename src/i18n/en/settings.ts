export const settings = {
  title: 'Settings',
  version: 'Tramline, version %{version}',
  offline: "You're offline. Changes to your account need a connection.",
  appearance: 'Appearance',
  theme: 'Theme',
  themes: {
    system: 'Auto',
    light: 'Light',
    dark: 'Dark',
  },
  language: 'Language',
  languages: {
    system: 'Same as phone',
    en: 'English',
    pt: 'Português',
  },
  notifications: {
    title: 'Notifications',
    hint: 'What you turn off is still listed behind the bell, without alerting you.',
    matches: {
      title: 'Matches',
      description: 'Results, edits and disputes',
    },
    groups: {
      title: 'Groups',
      description: 'Entry requests and roles',
    },
    barrage: {
      title: 'Barrage',
      description: 'Seasons and walkovers',
    },
    reservations: {
      title: 'Bookings',
      description: 'New and cancelled bookings',
    },
  },
  account: 'Account',
  signOut: 'Sign out',
  confirmSignOut: 'Yes, sign out',
  signOutTitle: 'Sign out of Tramline?',
  signOutMessage:
    "Your matches and groups stay in your account. You'll need your password to come back.",
  signOutUnsynced: {
    one: '1 match is still waiting to sync. It stays on this phone until you sign in here again.',
    other:
      '%{count} matches are still waiting to sync. They stay on this phone until you sign in here again.',
  },
  data: {
    title: 'Your data',
    subtitle: 'What we keep, and why',
    heading: 'Only to run Tramline',
    message: 'There are no ads and no tracking, and your data is used for nothing else.',
    account: {
      title: 'E-mail and password',
      description:
        'To sign you in and send reset codes. Other players never see your e-mail, and nobody can read your password.',
    },
    profile: {
      title: 'Name, photo, hand and level',
      description:
        'So your groups and opponents know who you are. Photos are stored without their location.',
    },
    matches: {
      title: 'Matches',
      description:
        'For your history, statistics and level. A match is seen by its players and its group.',
    },
    groups: {
      title: 'Groups and bookings',
      description:
        "For rankings, the barrage and the court agenda, which that group's members see.",
    },
    devices: {
      title: 'Your phones',
      description: 'A random key for each phone, to keep you signed in and deliver notifications.',
    },
    retention:
      'We keep this until you delete your account. After that, only scores and levels remain, without your name.',
  },
  deletion: {
    action: 'Delete my account',
    title: 'Delete account',
    erased: {
      title: 'Your personal data is erased',
      description: 'Your name, e-mail, photo and notifications go at once.',
    },
    groups: {
      title: 'You leave every group',
      description:
        "Your future bookings are cancelled. If you're the only admin, the longest-standing member takes over.",
    },
    scores: {
      title: 'Opponents keep their scores',
      description: 'In their matches, you appear as “%{name}”.',
    },
    unsynced: {
      one: "1 match that hasn't synced will be erased too.",
      other: "%{count} matches that haven't synced will be erased too.",
    },
    passwordHint: 'Enter it to confirm that this is your account.',
    confirmTitle: 'Delete your account for good?',
    confirmMessage: "You lose your history, level and groups. This can't be undone.",
    confirm: 'Delete for good',
    cancel: 'Keep my account',
    done: 'Your account has been deleted.',
  },
};
