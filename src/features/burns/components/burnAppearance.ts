import type { LogEntryKind } from '../../../services/records';
import type { IconName } from '../../../shared/components';
import type { Tone } from '../../../theme';
import type { BurnStatus } from '../burns.types';
import type { ReadingStatus } from '../readings.rules';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const STATUS_APPEARANCES: Record<BurnStatus, Appearance> = {
  active: { icon: 'flame', tone: 'brand' },
  mopup: { icon: 'water', tone: 'yellow' },
  complete: { icon: 'lock-closed', tone: 'blue' },
  cancelled: { icon: 'close-circle', tone: 'neutral' },
};

export const KIND_APPEARANCES: Record<LogEntryKind, Appearance> = {
  ignition_start: { icon: 'bonfire', tone: 'brand' },
  ignition_end: { icon: 'flag', tone: 'brand' },
  weather: { icon: 'thermometer', tone: 'blue' },
  behavior: { icon: 'flame', tone: 'brand' },
  spot: { icon: 'alert', tone: 'yellow' },
  mopup: { icon: 'water', tone: 'blue' },
  smoke: { icon: 'cloud', tone: 'neutral' },
  note: { icon: 'create', tone: 'neutral' },
  checklist: { icon: 'list', tone: 'neutral' },
  notification: { icon: 'call', tone: 'green' },
  forecast: { icon: 'partly-sunny', tone: 'blue' },
};

export const READING_APPEARANCES: Record<Exclude<ReadingStatus, 'unchecked'>, Appearance> = {
  out: { icon: 'warning', tone: 'alert' },
  partial: { icon: 'contrast', tone: 'neutral' },
  in: { icon: 'checkmark-circle', tone: 'green' },
};
