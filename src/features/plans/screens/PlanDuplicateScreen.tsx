import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordStore } from '../../../services/records';
import {
  CardList,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  ScreenHeader,
  SearchField,
  useFeedback,
  type EmptyStateProps,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { toComparisonKey } from '../../../shared/utils/text.utils';
import { useUnitChoices, type UnitChoice } from '../hooks/useUnitChoices';
import { duplicatePlan } from '../plans.repository';

export function PlanDuplicateScreen({
  route,
  navigation,
}: ScreenProps<'PlanDuplicate'>): ReactElement {
  const { t } = useTranslation('plans');
  const { planId, sourceUnitId } = route.params;
  const store = useRecordStore();
  const { showToast } = useFeedback();
  const [searchText, setSearchText] = useState('');
  const searchWords = toComparisonKey(searchText).split(' ');

  async function duplicateForUnit(unit: UnitChoice): Promise<void> {
    const draft = await store.write(context => duplicatePlan(context, planId, unit.id));
    navigation.replace('Plan', { planId: draft.id });
    showToast({ message: t('duplicate.doneForUnit', { unitName: unit.name }) });
  }

  const noUnitsState: EmptyStateProps = {
    icon: 'map',
    title: t('duplicate.noUnitsTitle'),
    message: t('duplicate.noUnitsMessage'),
    action: {
      icon: 'add',
      label: t('duplicate.newUnit'),
      onPress: () => navigation.navigate('UnitEditor'),
    },
  };
  const noMatchState: EmptyStateProps = {
    icon: 'search',
    tone: 'neutral',
    title: t('duplicate.noMatchTitle'),
    message: t('duplicate.noMatchMessage'),
  };
  return (
    <Screen>
      <ScreenHeader title={t('duplicate.chooseUnit')} subtitle={t('duplicate.title')} isClose />
      <QueryView query={useUnitChoices(sourceUnitId)}>
        {units => (
          <CardList
            items={units.filter(unit => searchWords.every(word => unit.searchKey.includes(word)))}
            renderItem={unit => (
              <ListGroup>
                <ListRow
                  title={unit.name}
                  subtitle={unit.details}
                  onPress={() => duplicateForUnit(unit)}
                />
              </ListGroup>
            )}
            header={
              units.length > 0 && (
                <SearchField
                  placeholder={t('duplicate.search')}
                  value={searchText}
                  onChangeText={setSearchText}
                />
              )
            }
            emptyState={units.length > 0 ? noMatchState : noUnitsState}
          />
        )}
      </QueryView>
    </Screen>
  );
}
