import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { findRecord, useRecordQuery } from '../../../services/records';
import { AppText, Icon } from '../../../shared/components';
import { usePlatform } from '../../../shared/platform/usePlatform';
import { createThemedStyles, maxFontScale, radius, spacing } from '../../../theme';

/** A stored photo by its id, or an `ImportedPhoto` that has no record yet. */
export interface PhotoSource {
  id: string;
  localUri?: string;
}

export interface PhotoImageProps {
  photo: PhotoSource;
  /** The side of a square thumbnail. Without it the photo fills the width at 4:3. */
  thumbnailSize?: number;
  resizeMode?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
}

/** Shows the photo, or a placeholder while its file is not on this device. */
export function PhotoImage({
  photo,
  thumbnailSize,
  resizeMode = 'cover',
  style,
}: PhotoImageProps): ReactElement {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const { files } = usePlatform();
  const [failedPath, setFailedPath] = useState<string | null>(null);
  const recordQuery = useRecordQuery({
    queryKey: ['photo', photo.id],
    tables: ['photos'],
    read: database => findRecord(database, 'photos', photo.id),
  });
  const path = photo.localUri ?? recordQuery.data?.localUri;
  const isMissing = path ? path === failedPath : !recordQuery.isPending;
  const size = thumbnailSize ? { width: thumbnailSize, height: thumbnailSize } : styles.fullWidth;
  return (
    <View
      accessible
      role="img"
      aria-label={t(isMissing ? 'notDownloaded' : 'photo')}
      style={[styles.frame, size, style]}
    >
      {path && !isMissing ? (
        <Image
          source={{ uri: files.getUri(path) }}
          resizeMode={resizeMode}
          onError={() => setFailedPath(path)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {isMissing && <Icon name="cloud-download-outline" size={24} color="textSecondary" />}
      {isMissing && !thumbnailSize && (
        <AppText
          variant="detail"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={maxFontScale.chrome}
        >
          {t('notDownloaded')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      overflow: 'hidden',
      borderRadius: radius.control,
      backgroundColor: tones.neutral.fill,
    },
    fullWidth: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.card },
  }),
);
