import {
  buildBurnOutlook,
  findLongestWindow,
  findNextWindow,
  truncateToHour,
} from '../../src/features/weather/burnWindows.rules';
import { buildGridRows } from '../../src/features/weather/hourGrid.rules';
import { formatPeriod } from '../../src/features/weather/weather.format';
import { TEST_START_TIME } from '../../test/fakeClock';
import { createTestAlert, createTestForecast, getHourStart } from '../../test/fakeWeather';
import { TEST_PRESCRIPTION } from '../../test/planValues';

/** Each element of `hourOverrides` becomes one hour, which is otherwise in prescription. */
function createInput(hourOverrides, overrides = {}) {
  const { hours } = createTestForecast(hourIndex => hourOverrides[hourIndex]);
  return {
    hours: hours.slice(0, hourOverrides.length),
    alerts: [],
    currentHourStart: TEST_START_TIME,
    ...overrides,
  };
}

function buildOutlook(hourOverrides, { prescription = {}, ...overrides } = {}) {
  return buildBurnOutlook(
    { ...TEST_PRESCRIPTION, ...prescription },
    createInput(hourOverrides, overrides),
  );
}

function listStatuses(outlook) {
  return outlook.hours.map(hour => hour.status);
}

describe('hour status', () => {
  it.each([
    ['in_rx', { tempF: 70, rh: 30, windMph: 15 }],
    ['one_out', { rh: 56 }],
    ['one_out', { windDirDeg: 0 }],
    ['one_out', { rh: 56, tempF: null }],
    ['more_out', { rh: 56, windMph: 16 }],
    ['incomplete', { tempF: null }],
    ['incomplete', { rh: null }],
    ['incomplete', { windMph: null }],
    ['incomplete', { windDirDeg: null }],
  ])('is %s for %j', (expected, values) => {
    expect(listStatuses(buildOutlook([values]))).toEqual([expected]);
  });

  it('checks the wind at the height of the plan', () => {
    const outlook = buildOutlook([{ windMph: 17 }, { windMph: 18 }], {
      prescription: { rxWindHeight: 'twenty_foot' },
    });

    expect(listStatuses(outlook)).toEqual(['in_rx', 'one_out']);
  });

  it('reports the parameters that the forecast never carries, and rules out no hour for them', () => {
    const outlook = buildOutlook([{ mixingHeightFt: null }], {
      prescription: { rxFuelMoistureMin: 7, rxMixingHeightMinFt: 1700 },
    });

    expect(listStatuses(outlook)).toEqual(['in_rx']);
    expect(outlook.uncheckedParameters).toEqual(['fuel_moisture', 'mixing_height']);
  });

  it('rules out an hour that lacks a prescribed value which other hours have', () => {
    const outlook = buildOutlook([{}, { mixingHeightFt: null }], {
      prescription: { rxMixingHeightMinFt: 1700 },
    });

    expect(listStatuses(outlook)).toEqual(['in_rx', 'incomplete']);
  });

  it('rules out every hour that a Red Flag Warning overlaps', () => {
    const alerts = [createTestAlert({ startsAt: getHourStart(1.5), endsAt: getHourStart(3) })];

    expect(listStatuses(buildOutlook([{}, {}, {}, {}], { alerts }))).toEqual([
      'in_rx',
      'red_flag',
      'red_flag',
      'in_rx',
    ]);
  });

  it('does not rule out an hour under a Fire Weather Watch', () => {
    const alerts = [createTestAlert({ kind: 'fire_weather_watch' })];

    expect(listStatuses(buildOutlook([{}], { alerts }))).toEqual(['in_rx']);
  });
});

describe('windows', () => {
  it('joins consecutive hours in prescription', () => {
    expect(buildOutlook([{}, { rh: 90 }, {}, {}]).windows).toMatchObject([
      { startsAt: getHourStart(0), endsAt: getHourStart(1) },
      { startsAt: getHourStart(2), endsAt: getHourStart(4) },
    ]);
  });

  it('omits past hours and keeps the current one', () => {
    const currentHourStart = truncateToHour(new Date(getHourStart(1.9)));

    expect(buildOutlook([{}, {}, {}], { currentHourStart }).windows).toMatchObject([
      { startsAt: getHourStart(1) },
    ]);
  });

  it('selects the earlier of two longest windows', () => {
    const { windows } = buildOutlook([{}, { rh: 90 }, {}, {}, { rh: 90 }, {}, {}]);

    expect(findLongestWindow(windows).startsAt).toBe(getHourStart(2));
  });

  it('finds the earliest window across plans', () => {
    const humidPlan = { ...TEST_PRESCRIPTION, rxRhMax: 70 };

    expect(findNextWindow([TEST_PRESCRIPTION, humidPlan], createInput([{ rh: 65 }, {}])).plan).toBe(
      humidPlan,
    );
  });
});

describe('buildGridRows', () => {
  function getFirstRow(startTime, timeZone) {
    const [row] = buildGridRows(createTestForecast(undefined, startTime).hours, timeZone);
    return [row.date, row.period, row.columns.map(hours => hours.length).join('')];
  }

  it('uses the time zone of the location, and assigns early hours to the previous night', () => {
    expect(getFirstRow(TEST_START_TIME, 'America/New_York')).toEqual([
      '2027-01-09',
      'day',
      '000011111111',
    ]);
    expect(getFirstRow(TEST_START_TIME, 'Pacific/Honolulu')).toEqual([
      '2027-01-08',
      'night',
      '000000000001',
    ]);
  });

  it('leaves 2 AM empty when daylight saving time starts', () => {
    expect(getFirstRow('2027-03-14T01:00:00.000Z', 'America/Chicago')).toEqual([
      '2027-03-13',
      'night',
      '111111101111',
    ]);
  });

  it('keeps both 1 AM hours when daylight saving time ends', () => {
    expect(getFirstRow('2027-11-07T00:00:00.000Z', 'America/Chicago')).toEqual([
      '2027-11-06',
      'night',
      '111111211111',
    ]);
  });
});

describe('formatPeriod', () => {
  it.each([
    ['Today 11 AM to 4 PM', 1, 6, 'America/Chicago'],
    ['Tue 12 PM to 5 PM EST', 73, 78, 'America/New_York'],
    ['Sun 9 PM to Mon 2 AM', 35, 40, 'America/Chicago'],
    ['Next Sat 8 AM to 10 AM', 166, 168, 'America/Chicago'],
  ])('formats "%s"', (expected, startHour, endHour, timeZone) => {
    const period = { startsAt: getHourStart(startHour), endsAt: getHourStart(endHour) };

    expect(formatPeriod(period, timeZone, new Date(TEST_START_TIME))).toBe(expected);
  });
});
