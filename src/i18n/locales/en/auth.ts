export const auth = {
  welcome: {
    tagline: 'Burn records that stand up to review, from site walk to smoke report.',
    formats: 'Plans in your state’s format',
    offline: 'Works with no signal',
    locked: 'Final records stay as you signed them',
    continueWithoutAccount: 'Continue without account',
  },
} as const;
