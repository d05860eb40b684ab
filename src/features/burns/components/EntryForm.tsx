import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Burn } from '../../../services/records';
import {
  ActionBar,
  Field,
  FormTextField,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  ScreenHeader,
  ScrollBody,
  useFeedback,
} from '../../../shared/components';
import type { ManualEntryKind } from '../../../shared/navigation/routes';
import { PhotoField } from '../../photos';
import { FIRE_KINDS, OBSERVATION_KINDS } from '../burns.rules';
import { useEntryEditor } from '../hooks/useEntryEditor';
import type { EntryFormControl, EntryFormSource } from '../logEntries.form';
import { formatEntryTitle } from '../logEntries.format';
import { KIND_APPEARANCES } from './burnAppearance';
import { EntryTimeField } from './EntryTimeField';
import { BehaviorFields, ChecklistFields, NotificationFields, SmokeFields } from './KindFields';
import { ReadingFields } from './ReadingFields';

interface CorrectionFieldsProps {
  control: EntryFormControl;
  originalKind: ManualEntryKind;
}

function CorrectionFields({ control, originalKind }: CorrectionFieldsProps): ReactElement {
  const { t } = useTranslation('logEntries');
  const { showMenu } = useFeedback();
  const { field } = useController({ control, name: 'kind' });
  const { icon, tone } = KIND_APPEARANCES[field.value];

  function showKindMenu(): void {
    const items = [...new Set([originalKind, ...OBSERVATION_KINDS])].map(kind => ({
      ...KIND_APPEARANCES[kind],
      label: formatEntryTitle({ kind }),
      onPress: () => field.onChange(kind),
    }));
    showMenu({ title: t('form.kind'), items });
  }

  return (
    <>
      <FormTextField
        control={control}
        name="reason"
        label={t('correction.reason')}
        placeholder={t('correction.reasonPlaceholder')}
        hint={t('correction.notice')}
      />
      <Field label={t('form.kind')} hint={t('form.kindHint')}>
        <ListGroup>
          <ListRow
            icon={icon}
            iconTone={tone}
            title={formatEntryTitle({ kind: field.value })}
            onPress={showKindMenu}
          />
        </ListGroup>
      </Field>
    </>
  );
}

/** A whole screen that adds an entry, or corrects `source.original`. */
export function EntryForm({ burn, source }: { burn: Burn; source: EntryFormSource }): ReactElement {
  const { t } = useTranslation('logEntries');
  const { control, units, saveEntry } = useEntryEditor(burn, source);
  const kind = useWatch({ control, name: 'kind' });
  const { field: photoField } = useController({ control, name: 'photo' });
  const isCorrection = source.original !== undefined;
  return (
    <Screen>
      <ScreenHeader
        title={isCorrection ? t('correction.action') : formatEntryTitle({ kind })}
        subtitle={burn.unitSnapshot?.name}
        isClose
      />
      <ScrollBody isForm>
        {burn.status === 'complete' && (
          <Notice tone="blue" icon="lock-closed" message={t('form.afterCompletion')} />
        )}
        {burn.status === 'cancelled' && FIRE_KINDS.includes(kind) && (
          <Notice message={t('form.reopens')} />
        )}
        {isCorrection && <CorrectionFields control={control} originalKind={source.kind} />}
        <EntryTimeField control={control} timeZone={burn.timeZone} />
        {kind === 'weather' && (
          <ReadingFields control={control} units={units} prescription={burn.prescriptionSnapshot} />
        )}
        {kind === 'behavior' && <BehaviorFields control={control} />}
        {kind === 'smoke' && <SmokeFields control={control} />}
        {kind === 'checklist' && <ChecklistFields control={control} />}
        {kind === 'notification' && <NotificationFields control={control} />}
        <FormTextField
          control={control}
          name="text"
          label={t('form.notes')}
          placeholder={t(`placeholders.${kind}`)}
          isOptional={kind !== 'note'}
          multiline
        />
        <Field label={t('form.photo')} isOptional>
          <PhotoField
            photo={photoField.value}
            onPick={photoField.onChange}
            onRemove={() => photoField.onChange(null)}
          />
        </Field>
      </ScrollBody>
      <ActionBar
        primary={{ label: t(isCorrection ? 'correction.save' : 'form.save'), onPress: saveEntry }}
      />
    </Screen>
  );
}
