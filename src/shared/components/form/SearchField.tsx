import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { maxFontScale } from '../../../theme';
import { IconButton } from '../ui/IconButton';
import { InputBox } from './InputBox';

interface SearchFieldProps {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={props.placeholder}
      icon="search-outline"
      maxFontSizeMultiplier={maxFontScale.chrome}
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('clearSearch')}
            color="placeholder"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
