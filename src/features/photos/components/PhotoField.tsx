import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import type { ImportedPhoto } from '../../../services/photos/importPhoto';
import {
  Button,
  Footnote,
  IconTile,
  Notice,
  Row,
  useFeedback,
  type MenuItem,
} from '../../../shared/components';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { usePhotoPicker, type CameraState, type PhotoPicker } from '../hooks/usePhotoPicker';
import { CameraSheet } from './CameraSheet';
import { ExpandablePhoto } from './ExpandablePhoto';
import type { PhotoSource } from './PhotoImage';

interface PhotoFieldProps {
  photo: PhotoSource | null;
  /** Makes the empty field a large prompt with this advice, where the photo is the main input. */
  prompt?: string;
  /** Store the photo with `insertPhoto` when its record is saved. */
  onPick(photo: ImportedPhoto): unknown;
  onRemove(): unknown;
}

function PhotoSourceButtons({
  picker,
  prompt,
}: {
  picker: PhotoPicker;
  prompt?: string;
}): ReactElement {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const buttonProps = {
    variant: 'secondary',
    isCompact: true,
    style: styles.sourceButton,
  } as const;
  const buttons = (
    <Row style={styles.sourceButtons}>
      <Button
        icon="camera-outline"
        label={t('take')}
        onPress={picker.openCamera}
        {...buttonProps}
      />
      <Button
        icon="images-outline"
        label={t('library')}
        onPress={picker.pickFromLibrary}
        {...buttonProps}
      />
    </Row>
  );
  return prompt ? (
    <View style={styles.prompt}>
      <IconTile icon="camera" size={56} isRound />
      <Footnote>{prompt}</Footnote>
      {buttons}
    </View>
  ) : (
    buttons
  );
}

function CameraFailure({ state }: { state: CameraState }): ReactElement | null {
  const { t } = useTranslation(['photos', 'common']);
  if (state === 'closed' || state === 'open') {
    return null;
  }
  const settingsAction = {
    label: t('common:openSettings'),
    onPress: (): unknown => Linking.openSettings(),
  };
  return (
    <Notice
      icon="camera"
      title={t(`camera.${state}Title`)}
      message={t(`camera.${state}Message`)}
      action={state === 'denied' ? settingsAction : undefined}
    />
  );
}

/** Adds, replaces or removes one photo. Wrap it in `Field` to give it a label. */
export function PhotoField({ photo, prompt, onPick, onRemove }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const { showMenu } = useFeedback();
  const picker = usePhotoPicker(onPick);
  const menuItems: MenuItem[] = [
    { icon: 'camera', label: t('take'), onPress: picker.openCamera },
    { icon: 'images', label: t('chooseFromLibrary'), onPress: picker.pickFromLibrary },
    { icon: 'trash', tone: 'red', label: t('remove'), onPress: onRemove },
  ];
  return (
    <View style={styles.field}>
      <CameraFailure state={picker.cameraState} />
      {photo ? (
        <>
          <ExpandablePhoto photo={photo} />
          <Button
            variant="secondary"
            isCompact
            icon="camera"
            label={t('retake')}
            onPress={() => showMenu({ title: t('photo'), items: menuItems })}
            style={styles.retakeButton}
          />
        </>
      ) : (
        <PhotoSourceButtons picker={picker} prompt={prompt} />
      )}
      {picker.cameraState === 'open' && <CameraSheet picker={picker} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    field: { gap: spacing.md },
    prompt: {
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.lg,
      paddingTop: spacing.xxl,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.controlBorder,
      borderRadius: radius.card,
      backgroundColor: colors.surface,
    },
    sourceButtons: { alignSelf: 'stretch' },
    sourceButton: { flexGrow: 1 },
    retakeButton: {
      position: 'absolute',
      right: spacing.md,
      bottom: spacing.md,
      borderRadius: radius.round,
    },
  }),
);
