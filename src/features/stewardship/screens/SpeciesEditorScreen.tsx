import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportedPhoto } from '../../../services/photos/importPhoto';
import { SPECIES_CATEGORIES } from '../../../services/records';
import {
  Button,
  Footnote,
  FormTextField,
  Screen,
  ScrollBody,
  SectionCaption,
  SegmentedControl,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { PhotoField } from '../../photos';
import { CATEGORY_ICONS } from '../components/categoryIcons';
import { EditorHeader } from '../components/EditorHeader';
import { EditorLoader } from '../components/EditorLoader';
import { ObservedAtField } from '../components/formFields';
import { IdentificationResult } from '../components/IdentificationResult';
import { SpeciesActionBar } from '../components/SpeciesActionBar';
import { SpeciesPointField } from '../components/SpeciesPointField';
import { useCaptureLocation } from '../hooks/useCaptureLocation';
import type { EditorTarget } from '../hooks/useRecordEditor';
import { useSpeciesEditor } from '../hooks/useSpeciesEditor';

function SpeciesForm(target: EditorTarget<'speciesEntries'>): ReactElement {
  const { t } = useTranslation('stewardship', { keyPrefix: 'speciesEntries' });
  const editor = useSpeciesEditor(target);
  const { control } = editor.form;
  const { accuracyMeters, fillEmptyPoint } = useCaptureLocation(editor.form);

  function handlePickedPhoto(photo: ImportedPhoto): void {
    editor.changePhoto(photo);
    // A library photo may come from elsewhere, and editing an entry never sets its point.
    if (photo.captureSource === 'camera' && !target.record) {
      fillEmptyPoint();
    }
  }

  return (
    <Screen>
      <EditorHeader {...editor.headerProps} />
      <ScrollBody>
        <SegmentedControl
          accessibilityLabel={t('category')}
          options={SPECIES_CATEGORIES.map(value => ({
            value,
            label: t(`categories.${value}`),
            icon: CATEGORY_ICONS[value],
          }))}
          value={editor.category}
          onChange={editor.changeCategory}
        />
        <PhotoField
          photo={editor.photo}
          prompt={t(`photoHints.${editor.category}`)}
          onPick={handlePickedPhoto}
          onRemove={() => editor.changePhoto(null)}
        />
        <IdentificationResult editor={editor} />
        <SectionCaption title={t(editor.hasTypedName ? 'name' : 'typeName')} />
        <FormTextField
          control={control}
          name="commonName"
          label={t('commonName')}
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => editor.form.setFocus('scientificName')}
        />
        <FormTextField
          control={control}
          name="scientificName"
          label={t('scientificName')}
          isOptional
          autoCorrect={false}
        />
        <SpeciesPointField control={control} accuracyMeters={accuracyMeters} />
        <ObservedAtField control={control} name="observedAt" />
        {editor.selectedSuggestion && !editor.hasTypedName && (
          <Button
            variant="link"
            isCompact
            label={t(editor.isSelectionConfirmed ? 'saveWithoutName' : 'saveUnconfirmed')}
            onPress={() => editor.saveEntry(null)}
          />
        )}
        {editor.identification.state !== 'available' && <Footnote>{t('limits')}</Footnote>}
      </ScrollBody>
      <SpeciesActionBar editor={editor} />
    </Screen>
  );
}

export function SpeciesEditorScreen({ route }: ScreenProps<'SpeciesEditor'>): ReactElement {
  return <EditorLoader table="speciesEntries" Form={SpeciesForm} {...route.params} />;
}
