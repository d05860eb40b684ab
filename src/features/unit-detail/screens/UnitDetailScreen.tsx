import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeferredBody, QueryScreen, Screen } from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useUnit } from '../../units';
import { UnitHero } from '../components/UnitHero';
import { UnitTabs } from '../components/UnitTabs';

export function UnitDetailScreen({ route }: ScreenProps<'UnitDetail'>): ReactElement {
  const { t } = useTranslation('unitDetail');
  return (
    <QueryScreen query={useUnit(route.params.unitId)} title={t('title')}>
      {unit => (
        <Screen>
          <UnitHero unit={unit} />
          <DeferredBody>
            <UnitTabs unitId={unit.id} />
          </DeferredBody>
        </Screen>
      )}
    </QueryScreen>
  );
}
