import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, type Button } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';
import type { IdentificationProgress, IdentificationState } from '../hooks/useIdentification';
import type { SpeciesEditor } from '../hooks/useSpeciesEditor';

type ButtonProps = ComponentProps<typeof Button>;

/** Returns the next step toward suggestions, in the states that have one. */
function useIdentificationAction({
  state,
  startIdentification,
}: IdentificationProgress): ButtonProps | undefined {
  const { t } = useTranslation(['stewardship', 'common']);
  const navigation = useAppNavigation();
  const actions: Partial<Record<IdentificationState, ButtonProps>> = {
    available: {
      label: t('speciesEntries.identify'),
      icon: 'sparkles',
      onPress: startIdentification,
    },
    identifying: {
      label: t('speciesEntries.identifying'),
      isDisabled: true,
      onPress: startIdentification,
    },
    failed: { label: t('common:tryAgain'), icon: 'refresh', onPress: startIdentification },
    signed_out: { label: t('speciesEntries.signIn'), onPress: () => navigation.navigate('SignIn') },
  };
  return actions[state];
}

export function SpeciesActionBar({ editor }: { editor: SpeciesEditor }): ReactElement {
  const { t } = useTranslation('stewardship', { keyPrefix: 'speciesEntries' });
  const { identification, selectedSuggestion, hasTypedName } = editor;
  const identificationAction = useIdentificationAction(identification);
  const saveEntry = (): Promise<void> => editor.saveEntry(selectedSuggestion);

  if (selectedSuggestion && !editor.isSelectionConfirmed) {
    const label = t('confirm', { name: selectedSuggestion.name });
    return <ActionBar primary={{ label, icon: 'checkmark', onPress: saveEntry }} />;
  }
  const isIdentifiedLater = editor.photo && !identification.result && !hasTypedName;
  const saveAction = { label: t(isIdentifiedLater ? 'saveForLater' : 'save'), onPress: saveEntry };
  return identificationAction && !hasTypedName ? (
    <ActionBar primary={identificationAction} secondary={saveAction} />
  ) : (
    <ActionBar primary={saveAction} secondary={identificationAction} />
  );
}
