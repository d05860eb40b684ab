import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnitPreferences } from '../../../shared/preferences/unitPreferences';
import { formatShortViolation, listUnmeasuredParameters, type RxCheck } from '../../plans';
import { formatParameterNames } from '../weather.format';
import { PanelBanner } from './PanelBanner';

interface RxBannerProps {
  /** Null if the burn has no plan. */
  check: RxCheck | null;
  isStale: boolean;
}

/** The check result of a reading. A stale reading keeps its red banner but loses its green one. */
export function RxBanner({ check, isStale }: RxBannerProps): ReactElement {
  const { t } = useTranslation('weather');
  const units = useUnitPreferences();
  if (!check) {
    return (
      <PanelBanner
        tone="neutral"
        icon="partly-sunny"
        title={t('panel.title')}
        detail={t('panel.noPlan')}
      />
    );
  }

  const parameters = formatParameterNames(listUnmeasuredParameters(check));
  const detail = parameters && t('notChecked', { parameters });
  if (check.violations.length > 0) {
    const violations = check.violations.map(violation => formatShortViolation(violation, units));
    const title = t('panel.outOfRx', { violations: violations.join(', ') });
    return <PanelBanner tone="alert" icon="warning" title={title} detail={detail} />;
  }
  const statusLabel = t(parameters ? 'panel.measuredInRx' : 'panel.inRx');
  return (
    <PanelBanner
      tone={isStale ? 'neutral' : 'green'}
      icon="checkmark-circle"
      title={isStale ? t('panel.staleStatus', { statusLabel }) : statusLabel}
      detail={detail}
    />
  );
}
