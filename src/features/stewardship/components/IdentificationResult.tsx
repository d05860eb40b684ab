import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import {
  AppText,
  Card,
  ItemSummary,
  Notice,
  Pill,
  RadioCard,
  Row,
  SectionCaption,
} from '../../../shared/components';
import { useTheme } from '../../../theme';
import type { SpeciesEditor } from '../hooks/useSpeciesEditor';
import { formatMatch } from '../stewardship.format';
import { SpeciesName } from './SpeciesName';

const NOTICE_APPEARANCES = {
  no_match: { icon: 'help-circle', tone: 'yellow' },
  offline: { icon: 'cloud-offline', tone: 'yellow' },
  signed_out: { icon: 'person-circle', tone: 'brand' },
  model_unavailable: { icon: 'time', tone: 'yellow' },
  failed: { icon: 'alert-circle', tone: 'yellow' },
} as const;

function SuggestionList({ editor }: { editor: SpeciesEditor }): ReactElement {
  const { t } = useTranslation('stewardship', { keyPrefix: 'speciesEntries' });
  return (
    <>
      <SectionCaption title={t('suggestions')} />
      {editor.visibleSuggestions.map(suggestion => {
        const { name, scientificName, confidence } = suggestion;
        const match = formatMatch(confidence);
        return (
          <RadioCard
            key={scientificName ?? name}
            accessibilityLabel={`${name}, ${match}`}
            isSelected={suggestion === editor.selectedSuggestion}
            onPress={() => editor.selectSuggestion(suggestion)}
            heading={
              <Row isSpread>
                <SpeciesName name={name} scientificName={scientificName} />
                <Pill tone="green" label={match} />
              </Row>
            }
          />
        );
      })}
      <AppText aria-live="polite" variant="detail" color="textSecondary">
        {t(editor.isSelectionConfirmed ? 'confirmedHint' : 'confirmHint')}
      </AppText>
    </>
  );
}

/** The suggestions, the progress of the request, or the reason that there are no suggestions. */
export function IdentificationResult({ editor }: { editor: SpeciesEditor }): ReactElement | null {
  const { t } = useTranslation('stewardship', { keyPrefix: 'speciesEntries' });
  const { colors } = useTheme();
  const { state } = editor.identification;
  switch (state) {
    case 'no_photo':
      return null;
    case 'available':
      return (
        <Notice
          tone="neutral"
          icon="scan"
          title={t(`photoHints.${editor.category}`)}
          message={t('limits')}
        />
      );
    case 'matched':
      return <SuggestionList editor={editor} />;
    case 'identifying':
      return (
        <Card>
          <ItemSummary
            leading={<ActivityIndicator aria-hidden color={colors.primary} />}
            title={t('identifyingTitle')}
            subtitle={t('identifyingMessage')}
          />
        </Card>
      );
    default:
      return (
        <Notice
          {...NOTICE_APPEARANCES[state]}
          title={t(`notices.${state}.title`)}
          message={t(`notices.${state}.message`)}
        />
      );
  }
}
