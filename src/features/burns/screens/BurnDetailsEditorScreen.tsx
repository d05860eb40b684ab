import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRecordStore, type Burn } from '../../../services/records';
import {
  ActionBar,
  QueryScreen,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '../../../shared/components';
import { useEditorForm } from '../../../shared/forms';
import { useAppNavigation, type ScreenProps } from '../../../shared/navigation/routes';
import { detailsFormSchema, getDetailsFormInput } from '../burns.form';
import { updateBurnDetails } from '../burns.repository';
import { BurnDetailsFields } from '../components/BurnDetailsFields';
import { useBurn } from '../hooks/useBurns';

function BurnDetailsForm({ burn }: { burn: Burn }): ReactElement {
  const { t } = useTranslation('burns');
  const navigation = useAppNavigation();
  const store = useRecordStore();
  const { form, submitForm } = useEditorForm(detailsFormSchema, getDetailsFormInput(burn));

  function saveDetails(): Promise<void> {
    return submitForm(async (_values, editedValues) => {
      await store.write(context => updateBurnDetails(context, burn.id, editedValues));
      navigation.goBack();
    });
  }

  return (
    <Screen>
      <ScreenHeader title={t('details.edit')} subtitle={burn.unitSnapshot?.name} isClose />
      <ScrollBody isForm>
        <FormProvider {...form}>
          <BurnDetailsFields />
        </FormProvider>
      </ScrollBody>
      <ActionBar primary={{ label: t('details.save'), onPress: saveDetails }} />
    </Screen>
  );
}

export function BurnDetailsEditorScreen({ route }: ScreenProps<'BurnDetailsEditor'>): ReactElement {
  const { t } = useTranslation('burns');
  return (
    <QueryScreen query={useBurn(route.params.burnId)} title={t('details.edit')} isEditor>
      {burn => <BurnDetailsForm burn={burn} />}
    </QueryScreen>
  );
}
