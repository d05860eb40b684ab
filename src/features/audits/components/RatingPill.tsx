import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AuditRating } from '../../../services/records';
import { Pill } from '../../../shared/components';
import { joinDetails } from '../../../shared/utils/text.utils';
import { RATING_ICONS } from './ratingAppearance';

interface RatingPillProps {
  rating: AuditRating;
  score?: number;
  isLarge?: boolean;
}

export function RatingPill({ rating, score, isLarge }: RatingPillProps): ReactElement {
  const { t } = useTranslation('audits');
  const label = joinDetails([t(`ratings.${rating}`), score?.toString()]);
  return <Pill label={label} tone={rating} icon={RATING_ICONS[rating]} isLarge={isLarge} />;
}
