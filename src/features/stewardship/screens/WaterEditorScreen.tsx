import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, FormTextField, Screen, ScrollBody } from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { EditorHeader } from '../components/EditorHeader';
import { EditorLoader } from '../components/EditorLoader';
import { ObservedAtField, WaterTypeField } from '../components/formFields';
import type { EditorTarget } from '../hooks/useRecordEditor';
import { useWaterEditor } from '../hooks/useWaterEditor';

function WaterForm(target: EditorTarget<'waterObservations'>): ReactElement {
  const { t } = useTranslation('stewardship', { keyPrefix: 'waterObservations' });
  const { control, headerProps, saveObservation } = useWaterEditor(target);
  return (
    <Screen>
      <EditorHeader {...headerProps} />
      <ScrollBody isForm>
        <WaterTypeField control={control} />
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
