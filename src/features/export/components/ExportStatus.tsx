import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  EmptyState,
  Footnote,
  ListGroup,
  ListRow,
  Notice,
  ProgressBar,
  SectionCaption,
} from '../../../shared/components';
import { spacing } from '../../../theme';
import type { ExportResult } from '../createExport';
import type { ExportFormat } from '../export.types';
import type { ExportState } from '../hooks/useExport';
import { FORMAT_ICONS } from './FormatPicker';

const MAX_LISTED_FILE_COUNT = 12;

interface FormatProps {
  format: ExportFormat;
}

function ExportProgress({ format, fraction }: FormatProps & { fraction: number }): ReactElement {
  const { t } = useTranslation('exporting');
  const percent = Math.round(fraction * 100);
  const title = t('progress.title', { format: t(`formats.${format}.name`) });
  return (
    <EmptyState icon={FORMAT_ICONS[format]} title={title} message={t('progress.message')}>
      <View style={styles.progress}>
        <ProgressBar accessibilityLabel={title} value={percent} total={100} />
        <AppText variant="detailStrong" color="textSecondary" isCentered>
          {t('progress.percent', { percent })}
        </AppText>
      </View>
    </EmptyState>
  );
}

function ExportedFiles({ format, result }: FormatProps & { result: ExportResult }): ReactElement {
  const { t } = useTranslation('exporting');
  const { stagedFiles, problems } = result;
  const unlistedCount = stagedFiles.length - MAX_LISTED_FILE_COUNT;
  return (
    <>
      {problems.length === 0 ? (
        <EmptyState
          icon="checkmark"
          tone="green"
          title={t('ready.title')}
          message={t('ready.message')}
        />
      ) : (
        <EmptyState
          icon="alert"
          tone="yellow"
          title={t('review.title')}
          message={t('review.message')}
        />
      )}
      {[...new Set(problems)].map(kind => (
        <Notice
          key={kind}
          icon="warning"
          title={t(`problems.${kind}.title`, {
            count: problems.filter(problem => problem === kind).length,
          })}
          message={t(`problems.${kind}.message`)}
        />
      ))}
      <SectionCaption title={t('ready.files', { count: stagedFiles.length })} />
      <ListGroup>
        {stagedFiles.slice(0, MAX_LISTED_FILE_COUNT).map(({ name, subject, description }) => (
          <ListRow key={name} icon={FORMAT_ICONS[format]} title={description} subtitle={subject} />
        ))}
      </ListGroup>
      {unlistedCount > 0 && <Footnote>{t('ready.moreFiles', { count: unlistedCount })}</Footnote>}
    </>
  );
}

/** The body of the screen from the moment that an export starts. */
export function ExportStatus({
  format,
  state,
}: FormatProps & { state: Exclude<ExportState, { status: 'idle' }> }): ReactElement {
  const { t } = useTranslation('exporting');
  switch (state.status) {
    case 'running':
      return <ExportProgress format={format} fraction={state.fraction} />;
    case 'ready':
      return <ExportedFiles format={format} result={state.result} />;
    case 'failed':
      return (
        <EmptyState
          icon="warning"
          tone="red"
          title={t('failure.title')}
          message={state.reason ?? t('failure.message')}
        />
      );
  }
}

const styles = StyleSheet.create({
  progress: { width: '100%', maxWidth: 280, gap: spacing.sm, marginTop: spacing.lg },
});
