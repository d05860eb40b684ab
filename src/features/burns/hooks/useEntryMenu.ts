import { useTranslation } from 'react-i18next';
import { useFeedback, type MenuItem } from '../../../shared/components';
import { useAppNavigation, type ManualEntryKind } from '../../../shared/navigation/routes';
import { OBSERVATION_KINDS } from '../burns.rules';
import { KIND_APPEARANCES } from '../components/burnAppearance';
import { formatEntryTitle } from '../logEntries.format';

const MENU_KINDS: ManualEntryKind[] = [...OBSERVATION_KINDS, 'checklist'];

/** Returns a function that shows the entry kinds, the call list and, with `onCancel`, cancellation. */
export function useEntryMenu(
  burnId: string,
  onCancel: (() => Promise<void>) | null,
): (excludedKinds: readonly ManualEntryKind[]) => void {
  const { t } = useTranslation('burns');
  const navigation = useAppNavigation();
  const { showMenu } = useFeedback();

  return excludedKinds => {
    const items = MENU_KINDS.filter(kind => !excludedKinds.includes(kind)).map(
      (kind): MenuItem => ({
        ...KIND_APPEARANCES[kind],
        label: kind === 'weather' ? t('log.manualWeather') : formatEntryTitle({ kind }),
        onPress: () => navigation.navigate('LogEntryEditor', { burnId, kind }),
      }),
    );
    items.push({
      ...KIND_APPEARANCES.notification,
      label: t('calls.title'),
      onPress: () => navigation.navigate('BurnCallList', { burnId }),
    });
    if (onCancel) {
      items.push({
        icon: 'close-circle',
        label: t('cancellation.action'),
        description: t('cancellation.description'),
        onPress: onCancel,
      });
    }
    showMenu({ title: t('log.addEntry'), items });
  };
}
