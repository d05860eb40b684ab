export { getBurnDigestContent, type BurnDigestResult } from './burns.digest';
export { createChecklist, formatBurnStatus } from './burns.format';
export { changeBurnStatus, completeBurn, listBurns, startBurn } from './burns.repository';
export type { LogEntryInput } from './burns.types';
export {
  formatEntryDetails,
  formatEntrySummary,
  formatEntryTitle,
  formatTimelineLabels,
} from './logEntries.format';
export { addLogEntry, correctLogEntry, recordLiveReading } from './logEntries.repository';
export { formatReadingCheck } from './readings.format';
export { getReadingStatus } from './readings.rules';
export { getPhotoSha256ById, listLogEntries } from './timeline.repository';
export { buildTimeline, getCurrentEntries, type TimelineItem } from './timeline.rules';
export { buildWeatherChart, type ChartPanel } from './weatherChart';
