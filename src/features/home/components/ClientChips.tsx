import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Chip } from '../../../shared/components';
import { spacing } from '../../../theme';
import type { ClientFilter } from '../hooks/useUnitFilter';

export const ClientChips = memo((filter: ClientFilter): ReactElement => {
  const { t } = useTranslation('home');
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={t('clients')}
      data={[null, ...filter.clientNames]}
      keyExtractor={clientName => clientName ?? ''}
      renderItem={({ item: clientName }) => (
        <Chip
          label={clientName ?? t('allClients')}
          isSelected={clientName === filter.selectedClient}
          onPress={() => filter.selectClient(clientName)}
        />
      )}
      initialNumToRender={5}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
