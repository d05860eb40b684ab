import { z } from 'zod';
import { i18n } from '../../i18n';

export const CODE_LENGTH = 6;
const MAX_EMAIL_LENGTH = 254;

const invalidEmailMessage = i18n.t('auth:errors.invalid_request');

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .max(MAX_EMAIL_LENGTH, invalidEmailMessage)
    .pipe(z.email(invalidEmailMessage)),
});

/** Returns the digits of a typed or pasted code, such as "123 456" or "9:41 Your code is 123456". */
export function parseCode(text: string): string {
  const digitGroups: string[] = text.normalize('NFKC').match(/\d+/g) ?? [];
  const wholeCode = digitGroups.find(group => group.length === CODE_LENGTH);
  return wholeCode ?? digitGroups.join('').slice(0, CODE_LENGTH);
}
