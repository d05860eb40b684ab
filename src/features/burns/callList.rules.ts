import type { LogEntry } from '../../services/records';
import type { CallContact } from '../../shared/navigation/routes';
import { toComparisonKey } from '../../shared/utils/text.utils';
import type { DetailsOfKind } from './burns.types';

export type NotificationEntry = LogEntry & { kindDetails: DetailsOfKind<'notification'> };

export interface CallListRow {
  contact: CallContact;
  /** The latest notification of this contact. */
  lastCall: NotificationEntry | null;
}

export interface CallList {
  rows: CallListRow[];
  /** Notifications of parties that the plan does not list. */
  otherCalls: NotificationEntry[];
}

const NUMBER_CANDIDATES = /\+?\(?\d[\d\s().\-\u2010-\u2015]*/g;
/** A service code such as 911, or a subscriber number. */
const DIALABLE_NUMBER = /^(\d11|\d{7}|1?\d{10}|\+\d{8,15})$/;

/** Returns a tel: URL for the first number in `phone`, without its extension, or null if none. */
export function createDialUrl(phone: string | null): string | null {
  const [firstCandidate = ''] = phone?.match(NUMBER_CANDIDATES) ?? [];
  const digits = firstCandidate.replace(/[^+\d]/g, '');
  return DIALABLE_NUMBER.test(digits) ? `tel:${digits}` : null;
}

function isNotification(entry: LogEntry): entry is NotificationEntry {
  return entry.kindDetails?.kind === 'notification';
}

function isCallToContact({ kindDetails }: NotificationEntry, contact: CallContact): boolean {
  return (
    toComparisonKey(kindDetails.contactName) === toComparisonKey(contact.name) &&
    toComparisonKey(kindDetails.contactRole ?? '') === toComparisonKey(contact.role ?? '') &&
    (!contact.phone || createDialUrl(kindDetails.phone) === createDialUrl(contact.phone))
  );
}

/** `entries` are the burn's uncorrected entries, oldest first. */
export function buildCallList(contacts: CallContact[], entries: LogEntry[]): CallList {
  const calls = entries.filter(isNotification);
  return {
    rows: contacts.map(contact => ({
      contact,
      lastCall: calls.filter(call => isCallToContact(call, contact)).at(-1) ?? null,
    })),
    otherCalls: calls.filter(call => !contacts.some(contact => isCallToContact(call, contact))),
  };
}
