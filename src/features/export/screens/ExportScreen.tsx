import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  QueryScreen,
  Screen,
  ScreenHeader,
  ScrollBody,
  SectionCaption,
} from '../../../shared/components';
import type { ExportScope, ScreenProps } from '../../../shared/navigation/routes';
import { spacing } from '../../../theme';
import { ExportActions } from '../components/ExportActions';
import { ExportStatus } from '../components/ExportStatus';
import { FormatPicker } from '../components/FormatPicker';
import { ScopeCard } from '../components/ScopeCard';
import { useExport } from '../hooks/useExport';
import { useExportChoices } from '../hooks/useExportChoices';
import { useScopeOptions } from '../hooks/useScopeOptions';
import type { ExportSummary } from '../scope.repository';

interface ExportFormProps {
  initialScope: ExportScope;
  summaries: ExportSummary[];
}

function ExportForm({ initialScope, summaries }: ExportFormProps): ReactElement {
  const { t } = useTranslation('exporting');
  const choices = useExportChoices(summaries, initialScope.kind);
  const controls = useExport();
  const { scope, units } = choices.summary;
  return (
    // The key resets the scroll position and the busy state of the buttons.
    <Screen key={controls.state.status}>
      <ScreenHeader
        title={t('title')}
        subtitle={scope.kind === 'client' ? scope.clientName : units[0]?.name}
      />
      <ScrollBody>
        {controls.state.status === 'idle' ? (
          <>
            <FormatPicker
              formats={choices.formats}
              selectedFormat={choices.format}
              onChange={choices.setFormat}
            />
            <SectionCaption title={t('scope')} />
            <View role="radiogroup" aria-label={t('scope')} style={styles.scopes}>
              {summaries.map(summary => (
                <ScopeCard
                  key={summary.scope.kind}
                  summary={summary}
                  isSelected={summary === choices.summary}
                  onPress={() => choices.setScopeKind(summary.scope.kind)}
                />
              ))}
            </View>
          </>
        ) : (
          <ExportStatus format={choices.format} state={controls.state} />
        )}
      </ScrollBody>
      <ExportActions choices={choices} controls={controls} />
    </Screen>
  );
}

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactElement {
  const { t } = useTranslation('exporting');
  const { scope } = route.params;
  return (
    <QueryScreen query={useScopeOptions(scope)} title={t('title')}>
      {summaries => <ExportForm initialScope={scope} summaries={summaries} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  scopes: { gap: spacing.sm },
});
