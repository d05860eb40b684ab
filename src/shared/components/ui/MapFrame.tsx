import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { createThemedStyles, maxFontScale, radius } from '../../../theme';
import type { MapViewProps } from '../../platform/platformServices';
import { usePlatform } from '../../platform/usePlatform';
import { clampNumber } from '../../utils/number.utils';

interface MapFrameProps extends Pick<MapViewProps, 'pin' | 'onPress'> {
  /** A tall map that pans and zooms, for a sheet. The default is a static preview. */
  isInteractive?: boolean;
}

/** Renders nothing on a device without maps. */
export function MapFrame({
  isInteractive = false,
  ...mapProps
}: MapFrameProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { MapView } = usePlatform();
  const { height, fontScale } = useWindowDimensions();
  // Larger text needs more of the sheet, which cannot scroll around a map.
  const interactiveStyle = {
    height: (height * 0.55) / clampNumber(fontScale, 1, maxFontScale.content),
  };
  return (
    MapView && (
      <View style={[styles.frame, isInteractive ? interactiveStyle : styles.preview]}>
        <MapView
          {...mapProps}
          isInteractive={isInteractive}
          accessibilityLabel={t('location.map')}
        />
      </View>
    )
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    frame: {
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.card,
    },
    preview: { height: 168, pointerEvents: 'none' },
  }),
);
