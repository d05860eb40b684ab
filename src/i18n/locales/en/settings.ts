export const settings = {
  title: 'Settings',
  records: 'Records',
  account: {
    title: 'Account',
    localOnly: 'If you lose this phone, you lose your records. Sign in to back them up.',
    lastSynced: 'Last synced {{time}}',
    neverSynced: 'Not synced yet',
    syncFailed: 'Can’t reach the server right now. Emberlog keeps trying.',
    missingPhotos_one: '1 photo to download',
    missingPhotos_other: '{{count}} photos to download',
    syncNow: 'Sync now',
  },
  rejected: {
    title: 'Couldn’t sync',
    reason: 'The server refused it ({{reason}}).',
    photo: 'The photo didn’t upload. Emberlog keeps trying.',
    footnote: 'These are safe on this phone. Sync now sends them again.',
  },
  measurements: { title: 'Measurements', temperatureUnit: 'Temperature', speedUnit: 'Wind speed' },
  kinds: {
    units: 'Burn unit',
    plans: 'Plan',
    audits: 'Audit',
    burns: 'Burn',
    logEntries: 'Log entry',
    trees: 'Tree',
    waterObservations: 'Water observation',
    speciesEntries: 'Species entry',
    photos: 'Photo',
  },
  deleted: {
    title: 'Recently deleted',
    summary: 'Restore within {{days}} days',
    explanation:
      'What you delete stays here for {{days}} days, and then it’s erased for good. A unit comes back with all its records.',
    empty: 'Nothing deleted',
    daysLeft_one: '1 day left',
    daysLeft_other: '{{count}} days left',
    restore: 'Restore',
    restoreNamed: 'Restore {{name}}',
    restored: '{{name}} restored',
  },
  signOut: {
    action: 'Sign out',
    title_zero: 'Sign out?',
    title_one: '1 change hasn’t synced',
    title_other: '{{count}} changes haven’t synced',
    message_zero: 'Your records are safe in your account. Sign in again to see them on this phone.',
    message_one:
      'If you sign out, it stays hidden on this phone and syncs when you sign in here again. Removing the app would erase it.',
    message_other:
      'If you sign out, they stay hidden on this phone and sync when you sign in here again. Removing the app would erase them.',
    done: 'Signed out',
    unconfirmed:
      'Signed out. Your backup couldn’t be confirmed, so your records stay hidden on this phone. Sign in again before you remove the app.',
  },
  deleteAccount: {
    action: 'Delete account',
    warningTitle: 'This can’t be undone',
    warningMessage:
      'Your records, photos and receipts are erased from the server. Fingerprints on PDFs you’ve shared can no longer be checked.',
    offline: 'You need a connection to delete your account.',
    choiceTitle: 'On this phone',
    keep: {
      title: 'Keep my data',
      description: 'Anything missing downloads first. You carry on without an account.',
      confirmMessage: 'Your records stay on this phone, with no backup.',
    },
    erase: {
      title: 'Erase my data',
      description: 'Every unit, plan, burn log and photo is removed from this phone too.',
      confirmMessage: 'All your records will be erased from the server and from this phone.',
    },
    confirmTitle: 'Delete your account?',
    confirm: 'Delete for good',
    done: 'Account deleted',
  },
} as const;
