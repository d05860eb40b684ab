import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createThemedStyles, useTheme } from '../../../theme';
import { formatSignatureRole } from '../plans.format';
import type { SignatureRole } from '../templates';
import { SIGNATURE_BOX } from './signaturePath';

export function InkPath({
  path,
  strokeWidth,
}: {
  path: string;
  strokeWidth: number;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors.text}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

interface SignatureDrawingProps {
  signerRole: SignatureRole;
  path: string;
}

export function SignatureDrawing({ signerRole, path }: SignatureDrawingProps): ReactElement {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('signatures.drawing', { role: formatSignatureRole(signerRole) })}
      style={styles.frame}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}`}
      >
        <InkPath path={path} strokeWidth={4} />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    frame: {
      width: '100%',
      aspectRatio: SIGNATURE_BOX.width / SIGNATURE_BOX.height,
      borderBottomWidth: 1,
      borderBottomColor: colors.controlBorder,
    },
  }),
);
