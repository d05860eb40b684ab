import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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
import { ObservedAtField, TreeConditionField } from '../components/formFields';
import type { EditorTarget } from '../hooks/useRecordEditor';
import { useTreeEditor, type TreeFormProps } from '../hooks/useTreeEditor';

function TreeForm(props: TreeFormProps): ReactElement {
  const { t } = useTranslation(['stewardship', 'common']);
  const editor = useTreeEditor(props);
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
              autoFocus={props.carriedValues.species !== undefined}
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
        <TreeConditionField control={control} />
        <ObservedAtField control={control} name="observedAt" />
        <SectionCaption title={t('point')} />
        <LocationField control={control} name="point" />
      </ScrollBody>
      {props.record ? (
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

/** Each tree gets a new form, so a location that arrives late never reaches the next tree. */
function TreeFormSequence(target: EditorTarget<'trees'>): ReactElement {
  const [{ savedCount, carriedValues }, setSequence] = useState({
    savedCount: 0,
    carriedValues: {},
  });
  return (
    <TreeForm
      key={savedCount}
      {...target}
      carriedValues={carriedValues}
      onAddAnother={values => setSequence({ savedCount: savedCount + 1, carriedValues: values })}
    />
  );
}

export function TreeEditorScreen({ route }: ScreenProps<'TreeEditor'>): ReactElement {
  return <EditorLoader table="trees" Form={TreeFormSequence} {...route.params} />;
}

const styles = StyleSheet.create({
  measurements: { flexDirection: 'row', gap: spacing.md },
  measurement: { flex: 1 },
});
