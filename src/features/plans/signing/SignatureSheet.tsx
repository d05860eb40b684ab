import { useState, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { BottomSheet, Button, Footnote, Row } from '../../../shared/components';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { InkPath } from './SignatureDrawing';
import { createSignaturePath, formatStrokes, type Stroke } from './signaturePath';

const PAD_HEIGHT = 200;

interface SignaturePadProps {
  strokes: Stroke[];
  onChange: Dispatch<SetStateAction<Stroke[]>>;
}

function SignaturePad({ strokes, onChange }: SignaturePadProps): ReactElement {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  const gesture = usePanGesture({
    testID: 'signature-pad',
    minDistance: 0,
    maxPointers: 1,
    onBegin: ({ x, y }) => onChange(previous => [...previous, [{ x, y }]]),
    onUpdate: ({ x, y }) =>
      onChange(previous => [...previous.slice(0, -1), [...(previous.at(-1) ?? []), { x, y }]]),
  });
  return (
    // On Android a modal is a separate window, which needs its own gesture root.
    <GestureHandlerRootView style={styles.frame}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('signatures.pad')}
          collapsable={false}
          style={styles.surface}
        >
          <View style={styles.baseline} />
          <Svg width="100%" height={PAD_HEIGHT}>
            {strokes.length > 0 && <InkPath path={formatStrokes(strokes)} strokeWidth={2.5} />}
          </Svg>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

interface SignatureSheetProps {
  title: string;
  onConfirm(path: string): void;
  onClose(): void;
}

export function SignatureSheet({ title, onConfirm, onClose }: SignatureSheetProps): ReactElement {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const buttonProps = { isDisabled: strokes.length === 0, style: styles.button };
  return (
    <BottomSheet title={title} isScrollEnabled={false} onClose={onClose}>
      <SignaturePad strokes={strokes} onChange={setStrokes} />
      <Footnote>{t('signatures.padHint')}</Footnote>
      <Row>
        <Button
          variant="secondary"
          label={t('signatures.clear')}
          onPress={() => setStrokes([])}
          {...buttonProps}
        />
        <Button
          label={t('signatures.use')}
          onPress={() => onConfirm(createSignaturePath(strokes))}
          {...buttonProps}
        />
      </Row>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    frame: {
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.controlBorder,
      borderRadius: radius.card,
      backgroundColor: colors.background,
    },
    surface: { height: PAD_HEIGHT },
    baseline: {
      position: 'absolute',
      right: spacing.xl,
      bottom: 56,
      left: spacing.xl,
      height: 1,
      backgroundColor: colors.controlBorder,
    },
    button: { flexGrow: 1 },
  }),
);
