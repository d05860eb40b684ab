import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordQuery, useRecordStore, type BurnRow } from '../../../services/records';
import { DeferredBody, QueryScreen, Screen } from '../../../shared/components';
import { useAppNavigation, type ScreenProps } from '../../../shared/navigation/routes';
import { toCoordinates } from '../../../shared/utils/coordinates.utils';
import { useUnit } from '../../units';
import { RedFlagNotice, useLiveWeather, WeatherPanel } from '../../weather';
import { isBurnOpen } from '../burns.rules';
import type { BurnProgress } from '../burns.types';
import { BurnActionBar } from '../components/BurnActionBar';
import { BurnHero } from '../components/BurnHero';
import { BurnStatusCard } from '../components/BurnStatusCard';
import { EntryDraftNotices } from '../components/EntryDraftNotices';
import { Timeline } from '../components/Timeline';
import { useBurn } from '../hooks/useBurns';
import { useEntryFeedback } from '../hooks/useEntryFeedback';
import { createProgressQuery } from '../hooks/useTimeline';
import { recordLiveReading } from '../logEntries.repository';

interface BurnLogBodyProps {
  burn: BurnRow;
  progress: BurnProgress;
}

function BurnLogBody({ burn, progress }: BurnLogBodyProps): ReactElement {
  const navigation = useAppNavigation();
  const store = useRecordStore();
  const confirmEntry = useEntryFeedback();
  const isOpen = isBurnOpen(burn);
  // The unit may have gained its position after the burn started.
  const unit = useUnit(burn.unitId).data ?? burn.unitSnapshot;
  const coordinates = isOpen && unit ? toCoordinates(unit) : null;
  const weather = useLiveWeather(coordinates);

  function openReadingForm(): void {
    navigation.navigate('LogEntryEditor', { burnId: burn.id, kind: 'weather' });
  }

  async function recordWeather(): Promise<void> {
    const reading = weather.getFreshReading();
    if (reading) {
      confirmEntry(await store.write(context => recordLiveReading(context, burn.id, reading)));
    } else {
      openReadingForm();
    }
  }

  return (
    <>
      <Timeline burn={burn} progress={progress}>
        {isOpen && <RedFlagNotice coordinates={coordinates} />}
        <EntryDraftNotices burnId={burn.id} />
        <BurnStatusCard burn={burn} progress={progress} />
        {isOpen && (
          <WeatherPanel
            weather={weather}
            prescription={burn.prescriptionSnapshot}
            timeZone={burn.timeZone ?? undefined}
            ignitedAt={progress.ignitedAt}
            lastRecordedAt={progress.lastReadingAt}
            onSetPosition={() => navigation.navigate('UnitEditor', { unitId: burn.unitId })}
            onEnterManually={openReadingForm}
          />
        )}
      </Timeline>
      <BurnActionBar burn={burn} progress={progress} onRecordWeather={recordWeather} />
    </>
  );
}

export function BurnLogScreen({ route }: ScreenProps<'BurnLog'>): ReactElement {
  const { t } = useTranslation('burns');
  const burnQuery = useBurn(route.params.burnId);
  const progressQuery = useRecordQuery(createProgressQuery(route.params.burnId));
  return (
    <QueryScreen query={progressQuery} title={t('title')}>
      {progress => (
        <QueryScreen query={burnQuery} title={t('title')}>
          {burn => (
            <Screen>
              <BurnHero burn={burn} progress={progress} />
              <DeferredBody>
                <BurnLogBody burn={burn} progress={progress} />
              </DeferredBody>
            </Screen>
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
