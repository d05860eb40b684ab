import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { i18n } from '../../i18n';
import type { LogEntry, Plan } from '../../services/records';
import { createNameInput, createTextInput, requireInput } from '../../shared/forms';
import type { CallContact, EntryDraftParam, ManualEntryKind } from '../../shared/navigation/routes';
import type { UnitPreferences } from '../../shared/preferences/unitPreferences';
import { createChecklist } from './burns.format';
import { hasAnyAnswer } from './burns.rules';
import type { ChecklistItem, DetailsOfKind, LogEntryInput } from './burns.types';
import {
  createReadingFormSchema,
  getReadingFormInput,
  type ReadingFormInput,
  type ReadingNumbers,
} from './readings.form';

const t = i18n.getFixedT(null, 'logEntries');

type NotificationDetails = DetailsOfKind<'notification'>;
type NotificationFormInput = Record<
  Exclude<keyof NotificationDetails, 'kind' | 'outcome'>,
  string
> & { outcome: NotificationDetails['outcome'] | null };

/** Holds the fields of every kind, so that changing `kind` in a correction loses no input. */
export interface EntryFormInput {
  kind: ManualEntryKind;
  at: string;
  isDateConfirmed: boolean;
  reason: string;
  text: string;
  photo: NonNullable<LogEntryInput['photo']> | null;
  weather: ReadingFormInput;
  behavior: DetailsOfKind<'behavior'>;
  smoke: DetailsOfKind<'smoke'>;
  checklist: ChecklistItem[];
  notification: NotificationFormInput;
}

export type EntryFormOutput = LogEntryInput & { reason: string };
export type EntryFormControl = Control<EntryFormInput, unknown, EntryFormOutput>;

/** What the form starts from. */
export interface EntryFormSource {
  kind: ManualEntryKind;
  /** The entry to correct. */
  original?: LogEntry;
  /** The unsaved form to resume. Its values replace the initial ones. */
  draft?: EntryDraftParam;
  contact?: CallContact;
  elevationFt?: number | null;
  /** Supplies the questions of a new checklist. */
  plan?: Plan | null;
}

const notificationSchema = z
  .object({
    contactName: requireInput(
      t('notification.contact'),
      createNameInput(t('notification.contact')),
    ),
    outcome: z
      .custom<NotificationFormInput['outcome']>()
      .pipe(z.custom<NotificationDetails['outcome']>(Boolean, t('errors.noOutcome'))),
    personReached: createNameInput(t('notification.personReached')),
    contactRole: createNameInput(t('notification.role')),
    phone: createNameInput(t('notification.phone')),
  })
  .transform(({ personReached, ...details }): NotificationDetails => {
    const isReached = details.outcome === 'reached';
    return { kind: 'notification', ...details, personReached: isReached ? personReached : null };
  });

const checklistSchema = z
  .custom<ChecklistItem[]>()
  .refine(hasAnyAnswer, t('errors.emptyChecklist'))
  .transform((items): DetailsOfKind<'checklist'> => ({ kind: 'checklist', items }));

const reasonInput = createTextInput(t('correction.reason'));
const textInput = createTextInput(t('form.notes'));

function getInitialNumbers({ original, elevationFt }: EntryFormSource): Partial<ReadingNumbers> {
  const details = original?.kindDetails;
  return { elevationFt, ...original, ...(details?.kind === 'weather' && details) };
}

function getNotificationInput({ original, contact }: EntryFormSource): NotificationFormInput {
  const details = original?.kindDetails?.kind === 'notification' ? original.kindDetails : null;
  return {
    contactName: details?.contactName ?? contact?.name ?? '',
    contactRole: details?.contactRole ?? contact?.role ?? '',
    phone: details?.phone ?? contact?.phone ?? '',
    outcome: details?.outcome ?? null,
    personReached: details?.personReached ?? '',
  };
}

export function getEntryFormInput(
  source: EntryFormSource,
  units: UnitPreferences,
  openedAt: Date,
): EntryFormInput {
  const { kind, original } = source;
  const details = original?.kindDetails;
  return {
    kind,
    at: original?.at ?? openedAt.toISOString(),
    isDateConfirmed: false,
    reason: '',
    text: original?.text ?? '',
    photo: original?.photoId ? { id: original.photoId } : null,
    weather: getReadingFormInput(getInitialNumbers(source), units),
    behavior:
      details?.kind === 'behavior'
        ? details
        : { kind: 'behavior', fireType: null, flameLength: null },
    smoke:
      details?.kind === 'smoke'
        ? details
        : { kind: 'smoke', direction: null, roadVisibility: null, hasComplaints: null },
    checklist: details?.kind === 'checklist' ? details.items : createChecklist(source.plan),
    notification: getNotificationInput(source),
  };
}

/**
 * Validates the common fields and those of the selected kind, and ignores the other kinds'. The
 * write checks `at`, because its limits depend on the burn's other entries.
 */
export function createEntryFormSchema(
  source: EntryFormSource,
  units: UnitPreferences,
): z.ZodType<EntryFormOutput, EntryFormInput> {
  const fieldsSchema = z.object({
    kind: z.custom<ManualEntryKind>(),
    at: z.string(),
    isDateConfirmed: z.boolean(),
    reason: source.original ? reasonInput.refine(Boolean, t('errors.noReason')) : reasonInput,
    text: textInput,
    photo: z.custom<EntryFormInput['photo']>(),
    weather: z.lazy(() => createReadingFormSchema(getInitialNumbers(source), units)).optional(),
    behavior: z.custom<EntryFormInput['behavior']>().optional(),
    smoke: z.custom<EntryFormInput['smoke']>().optional(),
    checklist: checklistSchema.optional(),
    notification: notificationSchema.optional(),
  });

  return z
    .custom<EntryFormInput>()
    .transform((input): z.input<typeof fieldsSchema> => {
      const { kind, at, isDateConfirmed, reason, text, photo, ...fieldsByKind } = input;
      const kindFields = Object.entries(fieldsByKind).filter(([fieldKind]) => fieldKind === kind);
      return { kind, at, isDateConfirmed, reason, text, photo, ...Object.fromEntries(kindFields) };
    })
    .pipe(fieldsSchema)
    .refine(({ kind, text, photo }) => kind !== 'note' || text !== '' || photo !== null, {
      path: ['text'],
      message: t('errors.emptyNote'),
    })
    .transform(({ weather, behavior, smoke, checklist, notification, ...commonFields }) => ({
      ...commonFields,
      kindDetails: behavior ?? smoke ?? checklist ?? notification,
      ...weather,
    }));
}
