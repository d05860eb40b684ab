import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../../theme';
import { IconButton } from '../ui/IconButton';

interface BackButtonProps {
  /** A cross, for a form or a flow that the user abandons. */
  isClose?: boolean;
  color?: ColorName;
}

export function BackButton({ isClose, color }: BackButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={isClose ? 'close' : 'chevron-back'}
      label={t(isClose ? 'close' : 'back')}
      color={color}
      onPress={() => navigation.goBack()}
    />
  );
}
