import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomSheet, Touchable } from '../../../shared/components';
import { PhotoImage, type PhotoImageProps } from './PhotoImage';

/** A `PhotoImage` that opens uncropped in a sheet when it is tapped. */
export function ExpandablePhoto(props: PhotoImageProps): ReactElement {
  const { t } = useTranslation('photos');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={t('view')} onPress={() => setIsOpen(true)}>
        <PhotoImage {...props} />
      </Touchable>
      {isOpen && (
        <BottomSheet title={t('photo')} onClose={() => setIsOpen(false)}>
          <PhotoImage photo={props.photo} resizeMode="contain" style={styles.expanded} />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  expanded: { aspectRatio: 3 / 4 },
});
