import { i18n } from '../../../../i18n';
import type { ForecastHour, KindDetails, LogEntry } from '../../../../services/records';
import {
  FEET,
  PERCENT,
  type DisplayUnit,
  type UnitPreferences,
} from '../../../../shared/preferences/unitPreferences';
import { getCompassDirection } from '../../../../shared/utils/compass.utils';
import {
  formatDateTime,
  formatInstant,
  getDeviceTimeZone,
} from '../../../../shared/utils/date.utils';
import { formatNumber } from '../../../../shared/utils/number.utils';
import { joinDetails } from '../../../../shared/utils/text.utils';
import { buildWeatherChart } from '../../../burns';
import { formatPrescriptionRows } from '../../../plans';
import { joinLines } from '../../export.format';
import { createChart, PLOT_SIZE } from '../blocks/chartBlocks';
import { createCompactTable, createTable } from '../blocks/tableBlocks';
import { createCaption } from '../blocks/textBlocks';
import type { PdfBlock } from '../PdfCanvas';
import { TEXT_STYLES } from '../pdfStyles';
import { formatEntryNumbers, formatEntryTime, type NumberedBurn } from './burnTimeline';
import { createPrescriptionTable } from './planPart';

const t = i18n.getFixedT(null, ['pdf', 'logEntries']);

type EntryOfKind<Kind> = LogEntry & { kindDetails: Extract<KindDetails, { kind: Kind }> };

/** Includes corrected entries, because the timeline prints only a summary of their details. */
function listItemsOfKind<Kind extends KindDetails['kind']>(
  { timeline }: NumberedBurn,
  kind: Kind,
): Array<{ entry: EntryOfKind<Kind>; isStruckThrough: boolean }> {
  return timeline
    .filter(({ entry }) => entry.kindDetails?.kind === kind)
    .map(item => ({ entry: item.entry as EntryOfKind<Kind>, isStruckThrough: item.isCorrected }));
}

export function createChecklistBlocks(numberedBurn: NumberedBurn): PdfBlock[] {
  return listItemsOfKind(numberedBurn, 'checklist').flatMap(({ entry, isStruckThrough }) => [
    createCaption(
      t('burn.checklist.caption', {
        time: formatDateTime(entry.at, numberedBurn.burn.timeZone),
        entries: formatEntryNumbers(numberedBurn, [entry.id]),
      }),
    ),
    ...createTable(
      [{ header: t('burn.checklist.question') }, { header: t('burn.checklist.answer'), width: 90 }],
      entry.kindDetails.items.map(({ question, answer }) => [
        { text: question, isStruckThrough },
        {
          text: t(`logEntries:checklist.answers.${answer ?? 'skipped'}`),
          style: answer === 'no' ? TEXT_STYLES.alert : TEXT_STYLES.body,
          isStruckThrough,
        },
      ]),
    ),
  ]);
}

export function createNotificationBlocks(numberedBurn: NumberedBurn): PdfBlock[] {
  return createCompactTable(
    [
      { header: t('number'), width: 32, align: 'right' },
      { header: t('burn.time'), width: 76 },
      { header: t('logEntries:notification.contact') },
      { header: t('logEntries:notification.phone'), width: 82 },
      { header: t('logEntries:notification.outcome'), width: 74 },
      { header: t('logEntries:notification.personReached'), width: 96 },
    ],
    listItemsOfKind(numberedBurn, 'notification').map(({ entry, isStruckThrough }) => {
      const { contactName, contactRole, phone, outcome, personReached } = entry.kindDetails;
      return [
        String(numberedBurn.entryNumbers.get(entry.id)),
        formatEntryTime(entry, numberedBurn.burn),
        joinLines([contactName, contactRole]),
        phone ?? '',
        t(`logEntries:notification.outcomes.${outcome}`),
        personReached ?? '',
      ].map(text => ({ text, isStruckThrough }));
    }),
  );
}

function formatForecastValues(
  hour: ForecastHour,
  { temperature, speed }: UnitPreferences,
): string[] {
  const formatValue = (value: number | null, unit?: DisplayUnit): string =>
    value === null ? '–' : formatNumber(unit?.toDisplay(value) ?? value, 0);
  const formatWind = (mph: number | null, degrees: number | null): string =>
    degrees === null || mph === 0
      ? formatValue(mph, speed)
      : `${getCompassDirection(degrees)} ${formatValue(mph, speed)}`;
  return [
    formatValue(hour.tempF, temperature),
    formatValue(hour.rh),
    formatWind(hour.windMph, hour.windDirDeg),
    formatValue(hour.gustMph, speed),
    formatValue(hour.rainChance),
    formatValue(hour.mixingHeightFt),
    formatWind(hour.transportWindMph, hour.transportWindDirDeg),
    formatValue(hour.dispersionIndex),
  ];
}

export function createForecastBlocks(
  numberedBurn: NumberedBurn,
  preferences: UnitPreferences,
): PdfBlock[] {
  const { temperature, speed } = preferences;
  const valueColumns = (
    [
      ['temperature', temperature],
      ['rh', PERCENT],
      ['wind', speed],
      ['gust', speed],
      ['rainChance', PERCENT],
      ['mixingHeight', FEET],
      ['transportWind', speed],
      ['dispersionIndex', null],
    ] as const
  ).map(([key, unit]) => ({
    header: t(`burn.forecast.columns.${key}`, { symbol: unit?.symbol }),
    align: 'right' as const,
  }));
  return listItemsOfKind(numberedBurn, 'forecast').flatMap(({ entry, isStruckThrough }) => {
    const { issuedAt, hours } = entry.kindDetails;
    const timeZone = numberedBurn.burn.timeZone ?? entry.kindDetails.timeZone;
    const caption = joinDetails([
      t('burn.forecast.caption', { time: formatDateTime(issuedAt, timeZone) }),
      hours[0] &&
        t('burn.forecast.day', { date: formatInstant(hours[0].startsAt, 'date', timeZone) }),
    ]);
    const rows = hours.map(hour =>
      [
        formatInstant(hour.startsAt, 'timeWithZone', timeZone),
        ...formatForecastValues(hour, preferences),
      ].map(text => ({ text, isStruckThrough })),
    );
    return [
      createCaption(caption),
      ...createCompactTable([{ header: t('burn.time'), width: 76 }, ...valueColumns], rows),
    ];
  });
}

export function createWeatherBlocks(
  { burn, entries }: NumberedBurn,
  preferences: UnitPreferences,
): PdfBlock[] {
  const prescription = burn.prescriptionSnapshot;
  const panels = buildWeatherChart({ burn, entries, units: preferences, ...PLOT_SIZE });
  const legend = [
    t(prescription ? 'burn.chart.legend' : 'burn.chart.uncheckedLegend'),
    t('burn.chart.timeZone', { timeZone: burn.timeZone ?? getDeviceTimeZone() }),
  ].join(' ');
  const limits = prescription ? formatPrescriptionRows(prescription, preferences) : [];
  return [
    ...(panels.length > 0 ? [createCaption(legend), createChart(panels)] : []),
    ...createPrescriptionTable(t('burn.chart.prescription'), limits),
  ];
}
