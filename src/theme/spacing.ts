export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { tile: 10, control: 12, card: 14, sheet: 20, round: 999 } as const;

/** Minimum sizes of a control. `large` suits a gloved hand. */
export const touchTarget = { standard: 48, large: 54 } as const;

/** Extends a standard control's touch area to the large size. */
export const largeTargetHitSlop = (touchTarget.large - touchTarget.standard) / 2;
