import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WATER_TYPES } from '../../../services/records';
import { ActionBar, FormTextField, Screen, ScrollBody } from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { EditorHeader } from '../components/EditorHeader';
import { EditorLoader } from '../components/EditorLoader';
import { FormChoiceField, ObservedAtField } from '../components/formFields';
import type { EditorTarget } from '../hooks/useRecordEditor';
import { useWaterEditor } from '../hooks/useWaterEditor';
import { formatWaterType } from '../stewardship.format';

function WaterForm(target: EditorTarget<'waterObservations'>): ReactElement {
  const { t } = useTranslation('stewardship', { keyPrefix: 'waterObservations' });
  const { control, headerProps, saveObservation } = useWaterEditor(target);
  return (
    <Screen>
      <EditorHeader {...headerProps} />
      <ScrollBody isForm>
        <FormChoiceField
          control={control}
          name="type"
          label={t('type')}
          options={WATER_TYPES.map(value => ({ value, label: formatWaterType(value) }))}
        />
        <FormTextField
          control={control}
          name="condition"
          label={t('condition')}
          isOptional
          suggestions={[...t('commonConditions', { returnObjects: true })]}
        />
        <FormTextField
          control={control}
          name="notes"
          label={t('notes')}
          placeholder={t('notesPlaceholder')}
          isOptional
          multiline
        />
        <ObservedAtField control={control} name="observedAt" />
      </ScrollBody>
      <ActionBar primary={{ label: t('save'), onPress: saveObservation }} />
    </Screen>
  );
}

export function WaterEditorScreen({ route }: ScreenProps<'WaterEditor'>): ReactElement {
  return <EditorLoader table="waterObservations" Form={WaterForm} {...route.params} />;
}
