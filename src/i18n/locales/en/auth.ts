export const auth = {
  welcome: {
    tagline: 'Burn records that stand up to review, from site walk to smoke report.',
    formats: 'Plans in your state’s format',
    offline: 'Works with no signal',
    locked: 'Final records stay as you signed them',
    continueWithoutAccount: 'Continue without account',
  },
  signIn: 'Sign in',
  email: {
    title: 'Keep your records safe',
    message: 'Back up what’s on this phone, and get your records back on any device.',
    label: 'Email',
    placeholder: 'you@example.com',
    hint: 'We’ll email you a code. New here? The same code creates your account.',
    send: 'Send code',
    sending: 'Sending…',
    otherAccount:
      'With a different email, the records of {{email}} stay hidden on this phone until that account signs in again.',
    offlineTitle: 'You’re offline',
    offlineMessage: 'Signing in needs a connection. You can keep working and sign in later.',
  },
  code: {
    title: 'Check your email',
    message: 'We sent a 6-digit code to {{email}}.',
    label: 'Code',
    hint: 'It works for 10 minutes. Not there? Check your spam folder.',
    verifying: 'Checking…',
    resend: 'Send a new code',
    resendIn: 'You can ask for a new code in {{seconds}} s',
    resent: 'New code sent',
  },
  errors: {
    invalid_request: 'Enter an email address, such as you@example.com',
    incompleteCode: 'Enter all 6 digits of the code',
    invalid_code: 'That code isn’t right. Check the latest email and try again.',
    code_expired: 'That code has expired. Ask for a new one.',
    mail_unavailable:
      'We couldn’t send the email. Check the address, or try again in a few minutes.',
    rateLimited_one: 'Too many tries. Wait 1 minute and try again.',
    rateLimited_other: 'Too many tries. Wait {{count}} minutes and try again.',
    unreachable: 'Can’t reach the server. Your records are safe on this phone. Try again later.',
    signInRequired: 'Sign in again to do this.',
  },
  status: {
    localOnly: 'On this phone only',
    pending: 'Pending {{value}}',
    paused: 'Sync paused',
    offline: 'Offline',
    restoring: 'Restoring…',
    synced: 'Synced',
  },
  expired: {
    title: 'Sign in to keep syncing',
    message: 'Your sign-in has ended. Everything on this phone is safe, and you can keep working.',
    action: 'Sign in again',
  },
  restore: {
    title: 'Restoring your records',
    progress_zero: 'Getting started',
    progress_one: '1 record so far',
    progress_other: '{{value}} records so far',
    pausedTitle: 'Waiting for a connection',
    pausedMessage: 'The restore picks up where it stopped.',
    emptyTitle: 'Your units are on their way',
    emptyMessage: 'They appear here as they arrive. You can start working in the meantime.',
  },
  notices: {
    completion_superseded: {
      title: 'A burn on {{unitName}} was already completed',
      message:
        'Another device completed it first, so its acres and fingerprint stand. All your log entries were kept.',
    },
    deletion_cancelled: {
      title: '{{unitName}} wasn’t deleted',
      message:
        'Another device changed it or added records. Look them over, then delete it again if you still want to.',
    },
    unit_restored: {
      title: '{{unitName}} was restored',
      message:
        'It was deleted on another device while this phone had new work for it. Nothing was lost.',
    },
    dismiss: 'Got it',
  },
} as const;
