import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TREE_CONDITIONS } from '../../../services/records';
import {
  ActionBar,
  FormTextField,
  LocationField,
  Screen,
  ScrollBody,
  SectionCaption,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { spacing } from '../../../theme';
import { EditorHeader } from '../components/EditorHeader';
import { EditorLoader } from '../components/EditorLoader';
import { FormChoiceField, ObservedAtField } from '../components/formFields';
import type { EditorTarget } from '../hooks/useRecordEditor';
import { useTreeEditor } from '../hooks/useTreeEditor';
import { formatTreeCondition } from '../stewardship.format';

function TreeForm(target: EditorTarget<'trees'>): ReactElement {
  const { t } = useTranslation(['stewardship', 'common']);
  const editor = useTreeEditor(target);
  const { control, setFocus } = editor.form;
  const saveAction = { label: t('common:save'), onPress: editor.saveAndClose };
  return (
    <Screen>
      <EditorHeader {...editor.headerProps} />
      <ScrollBody isForm>
        <FormTextField
          control={control}
          name="species"
          label={t('trees.species')}
          placeholder={t('trees.speciesPlaceholder')}
          suggestions={editor.speciesSuggestions}
          autoCorrect={false}
          selectTextOnFocus
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('dbhIn')}
        />
        <View style={styles.measurements}>
          <View style={styles.measurement}>
            <FormTextField
              control={control}
              name="dbhIn"
              label={t('trees.dbh')}
              hint={t('trees.dbhHint')}
              suffix={t('trees.inchSymbol')}
              keyboardType="decimal-pad"
            />
          </View>
          <View style={styles.measurement}>
            <FormTextField
              control={control}
              name="count"
              label={t('trees.count')}
              hint={t('trees.countHint')}
              keyboardType="number-pad"
              selectTextOnFocus
            />
          </View>
        </View>
        <FormChoiceField
          control={control}
          name="condition"
          label={t('trees.condition')}
          options={TREE_CONDITIONS.map(value => ({ value, label: formatTreeCondition(value) }))}
        />
        <ObservedAtField control={control} name="observedAt" />
        <SectionCaption title={t('point')} />
        <LocationField control={control} name="point" />
      </ScrollBody>
      {target.record ? (
        <ActionBar primary={saveAction} />
      ) : (
        <ActionBar
          primary={{ label: t('trees.saveAndAdd'), onPress: editor.saveAndAddAnother }}
          secondary={saveAction}
        />
      )}
    </Screen>
  );
}

export function TreeEditorScreen({ route }: ScreenProps<'TreeEditor'>): ReactElement {
  return <EditorLoader table="trees" Form={TreeForm} {...route.params} />;
}

const styles = StyleSheet.create({
  measurements: { flexDirection: 'row', gap: spacing.md },
  measurement: { flex: 1 },
});
