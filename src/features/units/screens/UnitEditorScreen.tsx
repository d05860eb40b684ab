import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import type { Unit } from '../../../services/records';
import {
  ActionBar,
  DeferredEditor,
  FormTextField,
  LocationField,
  QueryScreen,
  Screen,
  ScreenHeader,
  ScrollBody,
  SectionCaption,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useUnit } from '../hooks/useUnit';
import { useUnitEditor } from '../hooks/useUnitEditor';
import type { UnitFormInput } from '../units.form';

function UnitForm({ unit }: { unit: Unit | null }): ReactElement {
  const { t } = useTranslation('units');
  const { control, stateSuggestions, clientSuggestions, focusField, saveUnit } =
    useUnitEditor(unit);

  function getNameFieldProps(nextField: keyof UnitFormInput): TextInputProps {
    return {
      autoCapitalize: 'words',
      autoCorrect: false,
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => focusField(nextField),
    };
  }

  return (
    <Screen>
      <ScreenHeader title={t(unit ? 'editTitle' : 'newTitle')} subtitle={unit?.name} isClose />
      <ScrollBody isForm>
        <FormTextField
          control={control}
          name="name"
          label={t('name')}
          placeholder={t('namePlaceholder')}
          {...getNameFieldProps('acres')}
        />
        <FormTextField
          control={control}
          name="acres"
          label={t('acres')}
          suffix={t('acresSymbol')}
          keyboardType="decimal-pad"
        />
        <FormTextField
          control={control}
          name="state"
          label={t('state')}
          placeholder={t('statePlaceholder')}
          isOptional
          suggestions={stateSuggestions}
          {...getNameFieldProps('county')}
        />
        <FormTextField
          control={control}
          name="county"
          label={t('county')}
          isOptional
          {...getNameFieldProps('clientName')}
        />
        <FormTextField
          control={control}
          name="clientName"
          label={t('client')}
          isOptional
          suggestions={clientSuggestions}
          {...getNameFieldProps('notes')}
        />
        <FormTextField
          control={control}
          name="notes"
          label={t('notes')}
          placeholder={t('notesPlaceholder')}
          isOptional
          multiline
        />
        <SectionCaption title={t('centerPoint')} />
        <LocationField control={control} name="point" />
      </ScrollBody>
      <ActionBar primary={{ label: t('save'), onPress: saveUnit }} />
    </Screen>
  );
}

function ExistingUnitForm({ unitId }: { unitId: string }): ReactElement {
  const { t } = useTranslation('units');
  return (
    <QueryScreen query={useUnit(unitId)} title={t('editTitle')} isEditor>
      {unit => <UnitForm unit={unit} />}
    </QueryScreen>
  );
}

export function UnitEditorScreen({ route }: ScreenProps<'UnitEditor'>): ReactElement {
  const { t } = useTranslation('units');
  return route.params ? (
    <ExistingUnitForm unitId={route.params.unitId} />
  ) : (
    <DeferredEditor title={t('newTitle')}>
      <UnitForm unit={null} />
    </DeferredEditor>
  );
}
