import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BottomSheet, Button } from '../../../shared/components';
import type { CameraHandle, CameraStatus } from '../../../shared/platform/platformServices';
import { usePlatform } from '../../../shared/platform/usePlatform';
import { createThemedStyles, radius } from '../../../theme';
import type { PhotoPicker } from '../hooks/usePhotoPicker';

export function CameraSheet({ picker }: { picker: PhotoPicker }): ReactElement {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const { CameraView } = usePlatform();
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<CameraStatus>('starting');
  const height = useWindowDimensions().height * 0.55;
  const { setCameraState } = picker;

  // iOS cannot safely present the library picker from a sheet, so the field offers it instead.
  useEffect(() => {
    if (status === 'denied' || status === 'unavailable') {
      setCameraState(status);
    }
  }, [status, setCameraState]);

  return (
    <BottomSheet title={t('take')} onClose={() => setCameraState('closed')}>
      <View style={[styles.viewfinder, { height }]}>
        <CameraView ref={cameraRef} onStatusChange={setStatus} />
      </View>
      <Button
        icon="camera"
        label={t('capture')}
        isDisabled={status !== 'ready'}
        onPress={() => picker.takePhoto(async () => cameraRef.current?.capturePhoto() ?? null)}
      />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    viewfinder: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.backdrop },
  }),
);
