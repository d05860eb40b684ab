import { memo, useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, SearchField, type EmptyStateProps } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { SyncBanners, useIsRestoring } from '../../auth';
import { EntryDraftNotices } from '../../burns';
import type { OpenBurn, UnitSummary } from '../home.types';
import { useUnitFilter } from '../hooks/useUnitFilter';
import { ClientChips } from './ClientChips';
import { ClientExportRow } from './ClientExportRow';
import { OpenBurnBanner } from './OpenBurnBanner';
import { UnitCard } from './UnitCard';

const Banners = memo(({ openBurns }: { openBurns: OpenBurn[] }): ReactElement => {
  return (
    <>
      {openBurns.map(burn => (
        <OpenBurnBanner key={burn.id} burn={burn} />
      ))}
      <EntryDraftNotices />
      <SyncBanners />
    </>
  );
});

interface UnitListProps {
  units: UnitSummary[];
  openBurns: OpenBurn[];
}

export function UnitList({ units, openBurns }: UnitListProps): ReactElement {
  const { t } = useTranslation(['home', 'auth']);
  const navigation = useAppNavigation();
  const isRestoring = useIsRestoring();
  const { matchingUnits, searchText, setSearchText, clearFilter, ...clientFilter } =
    useUnitFilter(units);
  const { clientNames, selectedClient } = clientFilter;
  const renderUnit = useCallback(
    (unit: UnitSummary) => (
      <UnitCard
        unit={unit}
        openBurnStatus={openBurns.find(burn => burn.unitId === unit.id)?.status}
      />
    ),
    [openBurns],
  );

  const noUnitsState: EmptyStateProps = {
    icon: 'map',
    title: t(isRestoring ? 'auth:restore.emptyTitle' : 'empty.title'),
    message: t(isRestoring ? 'auth:restore.emptyMessage' : 'empty.message'),
  };
  const noMatchState: EmptyStateProps = {
    icon: 'search',
    tone: 'neutral',
    title: t('noMatch.title'),
    message: t('noMatch.message'),
    action: { label: t('noMatch.action'), onPress: clearFilter },
  };

  return (
    <CardList
      items={matchingUnits}
      recyclesCards
      renderItem={renderUnit}
      header={
        <>
          <Banners openBurns={openBurns} />
          {units.length > 0 && (
            <SearchField
              placeholder={t('search')}
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
          {clientNames.length > 0 && <ClientChips {...clientFilter} />}
          {selectedClient !== null && <ClientExportRow clientName={selectedClient} />}
        </>
      }
      emptyState={units.length === 0 ? noUnitsState : noMatchState}
      createAction={{
        label: t('newUnit'),
        icon: 'add',
        onPress: () => navigation.navigate('UnitEditor'),
      }}
    />
  );
}
