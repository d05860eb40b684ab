import { z } from 'zod';
import { i18n } from '../../../i18n';
import type { Plan, Signature } from '../../../services/records';
import { createNameInput } from '../../../shared/forms';
import { toComparisonKey } from '../../../shared/utils/text.utils';
import { getTextValue } from '../fieldValues';
import type { SignatureInput } from '../plans.repository';
import { getPlanTemplate, type SignatureRole } from '../templates';

const t = i18n.getFixedT(null, 'plans');

const signerSchema = z
  .object({
    role: z.custom<SignatureRole>(),
    name: createNameInput(t('signatures.name')),
    certificationNumber: createNameInput(t('signatures.certificationNumber')),
    path: z.string().nullable(),
  })
  .refine(({ name, certificationNumber, path }) => name || !(certificationNumber || path), {
    path: ['name'],
    error: t('signatures.nameRequired'),
  });

export const signaturesFormSchema = z.object({
  signers: z
    .array(signerSchema)
    .transform((signers): SignatureInput[] =>
      signers.flatMap(({ name, ...signer }) => (name ? { ...signer, name } : [])),
    ),
});

export type SignaturesFormInput = z.input<typeof signaturesFormSchema>;
export type SignaturesFormOutput = z.output<typeof signaturesFormSchema>;

type SignerText = Pick<z.input<typeof signerSchema>, 'name' | 'certificationNumber'>;

/** Uses the last signer, unless the plan itself names a different burn manager. */
function getManagerText({ fields }: Plan, lastSignature: Signature | null): SignerText {
  const name = getTextValue(fields.burn_manager_name) ?? lastSignature?.name ?? '';
  const isLastSigner = toComparisonKey(name) === toComparisonKey(lastSignature?.name ?? '');
  const lastNumber = isLastSigner ? lastSignature?.certificationNumber : null;
  return {
    name,
    certificationNumber: getTextValue(fields.certification_number) ?? lastNumber ?? '',
  };
}

/** Prefills only the burn manager: a default must not name a witness or reviewer who was absent. */
export function getSignaturesFormInput(
  plan: Plan,
  lastSignature: Signature | null,
): SignaturesFormInput {
  return {
    signers: getPlanTemplate(plan).signatureRoles.map(role => ({
      role,
      path: null,
      ...(role === 'burn_manager'
        ? getManagerText(plan, lastSignature)
        : { name: '', certificationNumber: '' }),
    })),
  };
}
