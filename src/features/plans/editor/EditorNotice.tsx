import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../../shared/components';
import type { DraftEditor } from './useDraftEditor';

export function EditorNotice({ editor }: { editor: DraftEditor }): ReactElement | null {
  const { t } = useTranslation(['plans', 'common']);
  switch (editor.condition) {
    case 'normal':
      return null;
    case 'failed':
      return (
        <Notice
          tone="red"
          title={t('editor.saveFailedTitle')}
          message={t('editor.saveFailedMessage')}
          action={{ label: t('common:tryAgain'), onPress: editor.retrySave }}
        />
      );
    case 'deleted':
      return (
        <Notice
          icon="trash"
          title={t('editor.deletedTitle')}
          message={t('editor.deletedMessage')}
          action={{ label: t('editor.restore'), onPress: editor.keepTypedValues }}
        />
      );
    case 'locked':
    case 'copied':
      return (
        <Notice
          tone="blue"
          icon="lock-closed"
          title={t('editor.lockedTitle')}
          message={t(`editor.${editor.condition}Message`)}
        />
      );
    case 'overwritten':
      return (
        <Notice
          icon="git-compare"
          title={t('editor.overwrittenTitle')}
          message={t('editor.overwrittenMessage')}
          action={{ label: t('editor.showStored'), onPress: editor.showStoredValues }}
        >
          <Button
            variant="secondary"
            isCompact
            label={t('editor.keepTyped')}
            onPress={editor.keepTypedValues}
          />
        </Notice>
      );
  }
}
