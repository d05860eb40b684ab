import { BurnCallListScreen } from './screens/BurnCallListScreen';
import { BurnCompletionScreen } from './screens/BurnCompletionScreen';
import { BurnDetailsEditorScreen } from './screens/BurnDetailsEditorScreen';
import { BurnDetailsScreen } from './screens/BurnDetailsScreen';
import { BurnLogScreen } from './screens/BurnLogScreen';
import { BurnStartScreen } from './screens/BurnStartScreen';
import { LogEntryCorrectionScreen } from './screens/LogEntryCorrectionScreen';
import { LogEntryEditorScreen } from './screens/LogEntryEditorScreen';
import { LogEntryScreen } from './screens/LogEntryScreen';

export { getBurnDigestContent } from './burns.digest';
export { createChecklist, formatBurnStatus } from './burns.format';
export { changeBurnStatus, completeBurn, listBurns, startBurn } from './burns.repository';
export { FIRE_KINDS, isBurnOpen } from './burns.rules';
export type { LogEntryInput } from './burns.types';
export { BurnsTab } from './components/BurnsTab';
export { EntryDraftNotices } from './components/EntryDraftNotices';
export { useBurnLink, useBurnPreload } from './hooks/useBurnLink';
export {
  formatEntryDetails,
  formatEntrySummary,
  formatEntryTitle,
  formatTimelineLabels,
} from './logEntries.format';
export { addLogEntry, correctLogEntry, recordLiveReading } from './logEntries.repository';
export { formatReadingCheck } from './readings.format';
export { getReadingStatus, isOutOfRx } from './readings.rules';
export { getPhotoSha256ById, hasCurrentEntry, listLogEntries } from './timeline.repository';
export { buildTimeline, type TimelineItem } from './timeline.rules';
export { buildWeatherChart, type ChartPanel } from './weatherChart';

export const burnScreens = {
  BurnCallList: BurnCallListScreen,
  BurnCompletion: BurnCompletionScreen,
  BurnDetails: BurnDetailsScreen,
  BurnDetailsEditor: BurnDetailsEditorScreen,
  BurnLog: BurnLogScreen,
  BurnStart: BurnStartScreen,
  LogEntry: LogEntryScreen,
  LogEntryCorrection: LogEntryCorrectionScreen,
  LogEntryEditor: LogEntryEditorScreen,
};
