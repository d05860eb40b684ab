import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';

export function ClientExportRow({ clientName }: { clientName: string }): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  return (
    <ListGroup>
      <ListRow
        icon="share-outline"
        title={t('exportClient')}
        subtitle={clientName}
        onPress={() => navigation.navigate('Export', { scope: { kind: 'client', clientName } })}
      />
    </ListGroup>
  );
}
