import { z } from 'zod';
import { ELEVATION_FT_RANGE, MAX_LIST_LENGTH } from '../../../config/limits';
import {
  childEnvelopeFields,
  compassDirectionSchema,
  createRangeSchema,
  degreesSchema,
  idSchema,
  mixingHeightFtSchema,
  nameSchema,
  percentSchema,
  temperatureFSchema,
  textSchema,
  timestampSchema,
  windMphSchema,
} from './common.schema';

export const FIRE_TYPES = ['backing', 'flanking', 'head', 'smoldering', 'torching'] as const;
export const FLAME_LENGTHS = [
  'under_1_ft',
  '1_to_2_ft',
  '2_to_4_ft',
  '4_to_8_ft',
  'over_8_ft',
] as const;
export const ROAD_VISIBILITIES = ['clear', 'reduced', 'hazardous'] as const;
export const CHECKLIST_ANSWERS = ['yes', 'no', 'not_applicable'] as const;
export const NOTIFICATION_OUTCOMES = ['reached', 'left_message', 'no_answer'] as const;

/** `value` and `limit` are in °F, percent, mph, feet or degrees. */
const rxViolationSchema = z.object({
  parameter: z.enum([
    'temperature',
    'rh',
    'wind',
    'gust',
    'wind_direction',
    'fuel_moisture',
    'mixing_height',
  ]),
  value: z.number(),
  /** The exceeded minimum or maximum. Null for `wind_direction`. */
  limit: z.number().nullable(),
});

const forecastHourSchema = z.object({
  startsAt: timestampSchema,
  tempF: temperatureFSchema.nullable(),
  rh: percentSchema.nullable(),
  windMph: windMphSchema.nullable(),
  gustMph: windMphSchema.nullable(),
  windDirDeg: degreesSchema.nullable(),
  rainChance: percentSchema.nullable(),
  mixingHeightFt: mixingHeightFtSchema.nullable(),
  transportWindMph: windMphSchema.nullable(),
  transportWindDirDeg: degreesSchema.nullable(),
  dispersionIndex: z.number().nullable(),
});

const checklistItemSchema = z.object({
  /** The question as it was shown, so that a later rewording does not change the record. */
  question: textSchema,
  /** Null if the question was skipped. */
  answer: z.enum(CHECKLIST_ANSWERS).nullable(),
});

const kindDetailsSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('weather'),
    wetBulbF: temperatureFSchema,
    elevationFt: createRangeSchema(ELEVATION_FT_RANGE),
  }),
  z.object({
    kind: z.literal('behavior'),
    fireType: z.enum(FIRE_TYPES).nullable(),
    flameLength: z.enum(FLAME_LENGTHS).nullable(),
  }),
  z.object({
    kind: z.literal('smoke'),
    /** The sector that the smoke moves toward. */
    direction: compassDirectionSchema.nullable(),
    roadVisibility: z.enum(ROAD_VISIBILITIES).nullable(),
    hasComplaints: z.boolean().nullable(),
  }),
  z.object({
    kind: z.literal('checklist'),
    items: z.array(checklistItemSchema).max(MAX_LIST_LENGTH),
  }),
  z.object({
    kind: z.literal('notification'),
    contactName: nameSchema,
    contactRole: nameSchema.nullable(),
    phone: nameSchema.nullable(),
    outcome: z.enum(NOTIFICATION_OUTCOMES),
    personReached: nameSchema.nullable(),
  }),
  z.object({
    kind: z.literal('forecast'),
    issuedAt: timestampSchema,
    timeZone: nameSchema,
    hours: z.array(forecastHourSchema).max(MAX_LIST_LENGTH),
  }),
]);

export const logEntrySchema = z
  .object({
    ...childEnvelopeFields,
    burnId: idSchema,
    kind: z.enum([
      'ignition_start',
      'ignition_end',
      'weather',
      'behavior',
      'spot',
      'mopup',
      'smoke',
      'note',
      'checklist',
      'notification',
      'forecast',
    ]),
    /** When the event happened. */
    at: timestampSchema,
    /** When the entry was written. */
    recordedAt: timestampSchema.nullable(),
    text: textSchema,
    photoId: idSchema.nullable(),
    kindDetails: kindDetailsSchema.nullable(),
    correctsEntryId: idSchema.nullable(),
    correctionReason: textSchema.nullable(),
    tempF: temperatureFSchema.nullable(),
    rh: percentSchema.nullable(),
    windMph: windMphSchema.nullable(),
    adjustedWindMph: windMphSchema.nullable(),
    gustMph: windMphSchema.nullable(),
    windDirDeg: degreesSchema.nullable(),
    fuelMoisture: percentSchema.nullable(),
    weatherSource: z.enum(['live', 'manual']).nullable(),
    /** Null if no check ran; empty if every measured value was in range. */
    rxViolations: z.array(rxViolationSchema).max(MAX_LIST_LENGTH).nullable(),
    stationId: nameSchema.nullable(),
    stationName: nameSchema.nullable(),
    stationDistanceMi: z.number().min(0).nullable(),
    observedAt: timestampSchema.nullable(),
  })
  .refine(entry => entry.kindDetails === null || entry.kindDetails.kind === entry.kind, {
    path: ['kindDetails'],
    message: 'kindDetails.kind differs from kind',
  });

export type RxViolation = z.infer<typeof rxViolationSchema>;
export type ForecastHour = z.infer<typeof forecastHourSchema>;
export type KindDetails = z.infer<typeof kindDetailsSchema>;
export type LogEntry = z.infer<typeof logEntrySchema>;
export type LogEntryKind = LogEntry['kind'];
