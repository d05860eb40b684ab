import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, Notice } from '../../../shared/components';
import { usePlatform } from '../../../shared/platform/usePlatform';
import type { ExportControls } from '../hooks/useExport';
import type { ExportChoices } from '../hooks/useExportChoices';

interface ExportActionsProps {
  choices: ExportChoices;
  controls: ExportControls;
}

export function ExportActions({
  choices: { summary, format, isEmpty },
  controls: { state, shareExport, resetExport },
}: ExportActionsProps): ReactElement {
  const { t } = useTranslation(['exporting', 'common']);
  const { shareSheet } = usePlatform();
  const startExport = (): Promise<void> => shareExport(summary.scope, format);
  const optionsAction = { label: t('changeOptions'), onPress: resetExport };
  switch (state.status) {
    case 'idle':
      return (
        <ActionBar
          primary={{
            label: t('share', { format: t(`formats.${format}.name`) }),
            icon: 'share-outline',
            isDisabled: isEmpty,
            onPress: startExport,
          }}
        >
          {isEmpty && (
            <Notice isFixed icon="leaf" title={t('empty.title')} message={t('empty.message')} />
          )}
          {summary.excludedRecordCount > 0 && (
            <Notice
              isFixed
              icon="people"
              title={t('excluded.title', { count: summary.excludedRecordCount })}
              message={t('excluded.message', { count: summary.excludedRecordCount })}
            />
          )}
        </ActionBar>
      );
    case 'running':
      return (
        <ActionBar
          secondary={{ label: t('common:cancel'), onPress: resetExport }}
          primary={{ label: t('progress.action'), isDisabled: true, onPress: startExport }}
        />
      );
    case 'ready':
      return (
        <ActionBar
          secondary={optionsAction}
          primary={{
            label: t(state.result.problems.length > 0 ? 'shareAnyway' : 'shareAgain'),
            icon: 'share-outline',
            onPress: () => shareSheet.shareFiles(state.result.stagedFiles),
          }}
        />
      );
    case 'failed':
      return (
        <ActionBar
          secondary={optionsAction}
          primary={{ label: t('common:tryAgain'), icon: 'refresh', onPress: startExport }}
        />
      );
  }
}
