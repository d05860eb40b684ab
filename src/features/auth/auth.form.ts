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

/** Returns the digits of a typed or pasted code, such as "123 456" or "Your code is 123456". */
export function parseCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
