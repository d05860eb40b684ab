import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import {
  changeBurnStatus,
  completeBurn,
  correctLogEntry,
  recordLiveReading,
  type LogEntryInput,
} from '../../src/features/burns';
import { getPlanContacts } from '../../src/features/plans';
import type { ForecastDetails } from '../../src/features/weather';
import type { ImportedPhoto } from '../../src/services/photos/importPhoto';
import type { Plan, WriteContext } from '../../src/services/records';
import {
  getPastMorning,
  GO_CHECKLIST,
  SAMPLE_MANAGER,
  startSampleBurn,
  type SampleBurnWriter,
} from './sampleBurnWriter';

const TIME_ZONE = 'America/New_York';

function createForecast(startedAt: Date): ForecastDetails {
  return {
    kind: 'forecast',
    issuedAt: addHours(startedAt, -4).toISOString(),
    timeZone: TIME_ZONE,
    hours: [48, 52, 56, 59, 61, 61, 60, 57, 53].map((tempF, hourIndex) => ({
      startsAt: addHours(startedAt, hourIndex).toISOString(),
      tempF,
      rh: Math.round(124 - 1.5 * tempF),
      windMph: 9 + (hourIndex % 3),
      gustMph: 16,
      windDirDeg: 320,
      rainChance: 0,
      mixingHeightFt: 1800 + (tempF - 48) * 100,
      transportWindMph: 13,
      transportWindDirDeg: 330,
      dispersionIndex: tempF - 5,
    })),
  };
}

function createReading(
  tempF: number,
  rh: number,
  windMph: number,
  fuelMoisture: number,
): LogEntryInput {
  return { kind: 'weather', reading: { tempF, rh, windMph, windDirDeg: 315, fuelMoisture } };
}

async function logPreparation(burn: SampleBurnWriter, plan: Plan, startedAt: Date): Promise<void> {
  const contacts = getPlanContacts(plan).filter(({ role }) => role !== 'Medical');
  for (const [contactIndex, { name, role, phone }] of contacts.entries()) {
    await burn.addEntry(3 + 2 * contactIndex, {
      kind: 'notification',
      kindDetails: {
        kind: 'notification',
        contactName: name,
        contactRole: role,
        phone,
        outcome: name === 'East neighbor' ? 'left_message' : 'reached',
        personReached: name === 'County dispatch' ? 'Duty dispatcher' : null,
      },
    });
  }
  await burn.write(22, context =>
    recordLiveReading(context, burn.burnId, {
      tempF: 49,
      rh: 51,
      windMph: 9,
      gustMph: null,
      windDirDeg: 330,
      stationId: 'SAMPLE',
      stationName: 'Sample data station',
      stationDistanceMi: 8.4,
      observedAt: addMinutes(startedAt, 15).toISOString(),
    }),
  );
}

async function logIgnition(
  burn: SampleBurnWriter,
  startedAt: Date,
  photo: ImportedPhoto,
): Promise<void> {
  await burn.addEntry(35, {
    kind: 'ignition_start',
    text: 'Test fire at the southeast corner. Smoke lifted and moved away from the school.',
  });
  await burn.addEntry(62, {
    kind: 'behavior',
    text: 'Backing off the south line at about one chain an hour.',
    kindDetails: { kind: 'behavior', fireType: 'backing', flameLength: '1_to_2_ft' },
    photo,
  });
  const mistypedEntry = await burn.addEntry(80, createReading(45, 44, 9, 10));
  await burn.write(86, context =>
    correctLogEntry(context, mistypedEntry.id, createReading(54, 44, 9, 10), 'Typed 45 for 54'),
  );
  await burn.addEntry(140, createReading(58, 37, 11, 9));
  await burn.addEntry(200, createReading(61, 28, 12, 7));
  await burn.addEntry(204, {
    kind: 'note',
    text: 'Stopped strip firing and moved the engine to the south line until RH recovers.',
  });
  await burn.addEntry(245, createReading(61, 32, 10, 8));
  await burn.addEntry(258, {
    kind: 'spot',
    at: addMinutes(startedAt, 215).toISOString(),
    text: 'A 6 ft spot, 15 ft over the south line. Put out with the engine.',
  });
  await burn.addEntry(305, createReading(60, 35, 8, 8));
  await burn.addEntry(320, { kind: 'ignition_end', text: 'Last strip tied in at the north road.' });
}

async function logMopup(burn: SampleBurnWriter, photo: ImportedPhoto): Promise<void> {
  await burn.write(340, context => changeBurnStatus(context, burn.burnId, 'mopup'));
  await burn.addEntry(370, createReading(57, 41, 6, 9));
  await burn.addEntry(410, {
    kind: 'mopup',
    text: 'Cold 100 ft in on all sides. Felled two burning snags near the power line.',
  });
  await burn.addEntry(445, {
    kind: 'smoke',
    text: 'Light smoke from interior stumps. Drove the highway in both directions.',
    kindDetails: { kind: 'smoke', direction: 'SE', roadVisibility: 'clear', hasComplaints: false },
    photo,
  });
  await burn.write(460, context => completeBurn(context, burn.burnId, 208));
  await burn.addEntry(21 * 60 + 30, { kind: 'mopup', text: 'Morning patrol. No heat or smoke.' });
}

/** A Complete burn with every kind of entry, a correction, a late entry and a later patrol. */
export async function createLongleafBurn(
  context: WriteContext,
  plan: Plan,
  [firePhoto, smokePhoto]: [ImportedPhoto, ImportedPhoto],
): Promise<void> {
  const startedAt = getPastMorning({ days: 2 });
  const getTime = (minute: number): string => addMinutes(startedAt, minute).toISOString();
  const burn = await startSampleBurn(context, startedAt, {
    ...SAMPLE_MANAGER,
    unitId: plan.unitId,
    planId: plan.id,
    timeZone: TIME_ZONE,
    permitNumber: 'GA-136-04417',
    checklist: GO_CHECKLIST,
    forecast: createForecast(startedAt),
  });
  await logPreparation(burn, plan, startedAt);
  await logIgnition(burn, startedAt, { ...firePhoto, capturedAt: getTime(61) });
  await logMopup(burn, { ...smokePhoto, capturedAt: getTime(444) });
}
