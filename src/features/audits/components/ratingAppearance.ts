import type { AuditRating, FactorLevel } from '../../../services/records';
import type { IconName } from '../../../shared/components';
import type { Tone } from '../../../theme';

export const RATING_ICONS: Record<AuditRating, IconName> = {
  green: 'shield-checkmark',
  yellow: 'shield-half',
  red: 'warning',
};

export const LEVEL_TONES: Record<FactorLevel, Tone> = { 1: 'green', 2: 'yellow', 3: 'red' };
