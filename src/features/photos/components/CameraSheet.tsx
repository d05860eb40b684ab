import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, useWindowDimensions, View } from 'react-native';
import { BottomSheet, Button, EmptyState } from '../../../shared/components';
import type { CameraHandle, CameraStatus } from '../../../shared/platform/platformServices';
import { usePlatform } from '../../../shared/platform/usePlatform';
import { createThemedStyles, radius } from '../../../theme';
import type { PhotoPicker } from '../hooks/usePhotoPicker';

export function CameraSheet({ picker }: { picker: PhotoPicker }): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const styles = useStyles();
  const { CameraView } = usePlatform();
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<CameraStatus>('starting');
  const height = useWindowDimensions().height * 0.55;
  const isBlocked = status === 'denied' || status === 'unavailable';
  return (
    <BottomSheet title={t('take')} onClose={picker.closeCamera}>
      {/* The camera stays mounted while blocked, so that it starts once access is granted. */}
      <View style={[styles.viewfinder, isBlocked ? styles.hidden : { height }]}>
        <CameraView ref={cameraRef} onStatusChange={setStatus} />
      </View>
      {isBlocked ? (
        <EmptyState
          icon="camera"
          tone="yellow"
          title={t(`camera.${status}Title`)}
          message={t(`camera.${status}Message`)}
          action={{
            label: t('chooseFromLibrary'),
            icon: 'images',
            onPress: picker.pickFromLibrary,
          }}
        >
          {status === 'denied' && (
            <Button
              variant="link"
              label={t('common:openSettings')}
              onPress={() => Linking.openSettings()}
            />
          )}
        </EmptyState>
      ) : (
        <Button
          icon="camera"
          label={t('capture')}
          isDisabled={status !== 'ready'}
          onPress={() => picker.takePhoto(async () => cameraRef.current?.capturePhoto() ?? null)}
        />
      )}
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    viewfinder: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.backdrop },
    hidden: { height: 0 },
  }),
);
