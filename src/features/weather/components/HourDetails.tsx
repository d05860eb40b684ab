import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { WindHeight } from '../../../services/records';
import { AppText, Icon, Pill, Row, Touchable, type IconName } from '../../../shared/components';
import { useUnitPreferences } from '../../../shared/preferences/unitPreferences';
import {
  createThemedStyles,
  maxFontScale,
  radius,
  spacing,
  touchTarget,
  type Tone,
} from '../../../theme';
import { formatHourConditions, formatHourFindings, formatSmokeValues } from '../burnWindows.format';
import type { CheckedHour, HourStatus } from '../burnWindows.rules';
import type { HourSelection } from '../hooks/useHourSelection';

/** With large text, the values scroll instead of covering the grid. */
const MAX_HEIGHT_FRACTION = 0.3;

const TEXT_PROPS = { maxFontSizeMultiplier: maxFontScale.chrome };

const STATUS_TONES: Record<HourStatus, Tone> = {
  in_rx: 'green',
  one_out: 'yellow',
  more_out: 'yellow',
  incomplete: 'neutral',
  red_flag: 'red',
};

interface StepButtonProps {
  icon: IconName;
  label: string;
  targetHour: CheckedHour | undefined;
  onSelectHour(startsAt: string | undefined): void;
}

function StepButton({ icon, label, targetHour, onSelectHour }: StepButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      allowsDoubleTap
      disabled={!targetHour}
      onPress={() => onSelectHour(targetHour?.startsAt)}
      style={styles.stepButton}
    >
      <Icon name={icon} size={24} />
    </Touchable>
  );
}

interface HourDetailsProps {
  title: string;
  hour: CheckedHour;
  windHeight: WindHeight | null;
  selection: HourSelection;
}

/**
 * The selected hour, fixed below the grid. A grid cell is narrower than a gloved finger, so two
 * large buttons correct the selection. They are last, so that they do not move as the text changes.
 */
export function HourDetails({
  title,
  hour,
  windHeight,
  selection,
}: HourDetailsProps): ReactElement {
  const { t } = useTranslation('weather');
  const styles = useStyles();
  const units = useUnitPreferences();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const { previousHour, nextHour, selectHour } = selection;
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <ScrollView
        style={{ maxHeight }}
        contentContainerStyle={styles.values}
        alwaysBounceVertical={false}
      >
        <Row accessible aria-live="polite" style={styles.findings}>
          {formatHourFindings(hour, units).map(finding => (
            <Pill key={finding} label={finding} tone={STATUS_TONES[hour.status]} />
          ))}
        </Row>
        <Row accessible style={styles.conditions}>
          {formatHourConditions(hour, windHeight, units).map(condition => (
            <AppText key={condition} variant="detail" {...TEXT_PROPS}>
              {condition}
            </AppText>
          ))}
        </Row>
        <Row isSpread>
          {formatSmokeValues(hour, units).map(({ label, text }) => (
            <View key={label} accessible>
              <AppText variant="caption" color="textSecondary" {...TEXT_PROPS}>
                {label}
              </AppText>
              <AppText variant="detailStrong" {...TEXT_PROPS}>
                {text}
              </AppText>
            </View>
          ))}
        </Row>
      </ScrollView>
      <View style={styles.stepper}>
        <StepButton
          icon="chevron-back"
          label={t('windows.previousHour')}
          targetHour={previousHour}
          onSelectHour={selectHour}
        />
        <AppText
          role="heading"
          variant="subheading"
          isCentered
          {...TEXT_PROPS}
          style={styles.title}
        >
          {title}
        </AppText>
        <StepButton
          icon="chevron-forward"
          label={t('windows.nextHour')}
          targetHour={nextHour}
          onSelectHour={selectHour}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) =>
  StyleSheet.create({
    bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
    values: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: 10 },
    findings: { gap: spacing.xs },
    conditions: { columnGap: spacing.lg, rowGap: 0 },
    stepper: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg },
    title: { flex: 1 },
    stepButton: {
      alignItems: 'center',
      justifyContent: 'center',
      width: touchTarget.large + spacing.sm,
      height: touchTarget.large,
      borderRadius: radius.control,
      backgroundColor: tones.neutral.fill,
    },
  }),
);
