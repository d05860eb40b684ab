import { z } from 'zod';
import { i18n } from '../../i18n';
import { createNameInput, createNumberInput } from '../../shared/forms';
import { formatAcres } from '../../shared/utils/format.utils';
import type { BurnDetails, ChecklistItem } from './burns.types';

const t = i18n.getFixedT(null, 'burns');

export const detailsFormSchema = z.object({
  managerName: createNameInput(t('manager')),
  certificationNumber: createNameInput(t('certificationNumber')),
  permitNumber: createNameInput(t('permitNumber')),
});

export const startFormSchema = detailsFormSchema.extend({
  planId: z.string().nullable(),
  checklist: z.custom<ChecklistItem[]>(),
});

export type DetailsFormInput = z.input<typeof detailsFormSchema>;
export type StartFormInput = z.input<typeof startFormSchema>;
export type StartFormOutput = z.output<typeof startFormSchema>;

export function createCompletionFormSchema(
  unitAcres: number,
): z.ZodType<
  BurnDetails & { acresBurned: number | null },
  DetailsFormInput & { acresBurned: string }
> {
  return detailsFormSchema.extend({
    acresBurned: createNumberInput({
      label: t('completion.acresBurned'),
      min: 0,
      max: Infinity,
    }).refine(
      acres => acres === null || acres <= unitAcres,
      t('errors.tooManyAcres', { acres: formatAcres(unitAcres) }),
    ),
  });
}

export function getDetailsFormInput(details: Partial<BurnDetails> | null): DetailsFormInput {
  return {
    managerName: details?.managerName ?? '',
    certificationNumber: details?.certificationNumber ?? '',
    permitNumber: details?.permitNumber ?? '',
  };
}
