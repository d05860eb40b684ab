import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../shared/components';
import type { DetailsFormInput } from '../burns.form';

/** The person in charge and the permit. Needs a `FormProvider` whose form has these fields. */
export function BurnDetailsFields({ hint }: { hint?: string }): ReactElement {
  const { t } = useTranslation('burns');
  const { control, setFocus } = useFormContext<DetailsFormInput>();
  const fieldProps = { control, isOptional: true, autoCorrect: false };
  const nextKeyProps = { returnKeyType: 'next', submitBehavior: 'submit' } as const;
  return (
    <>
      <FormTextField
        name="managerName"
        label={t('manager')}
        autoCapitalize="words"
        autoComplete="name"
        onSubmitEditing={() => setFocus('certificationNumber')}
        {...fieldProps}
        {...nextKeyProps}
      />
      <FormTextField
        name="certificationNumber"
        label={t('certificationNumber')}
        autoCapitalize="characters"
        onSubmitEditing={() => setFocus('permitNumber')}
        {...fieldProps}
        {...nextKeyProps}
      />
      <FormTextField
        name="permitNumber"
        label={t('permitNumber')}
        hint={hint}
        autoCapitalize="characters"
        {...fieldProps}
      />
    </>
  );
}
