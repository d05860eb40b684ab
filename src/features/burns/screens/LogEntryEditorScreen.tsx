import type { ReactElement } from 'react';
import { useRecordQuery, type Burn } from '../../../services/records';
import { DeferredEditor, QueryScreen } from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { EntryForm } from '../components/EntryForm';
import { useBurn, useLinkedBurn } from '../hooks/useBurns';
import { formatEntryTitle } from '../logEntries.format';
import { findLatestElevationFt } from '../timeline.repository';

/** Prefills the elevation from the burn's previous wet-bulb reading. */
function ReadingForm({ burn, title }: { burn: Burn; title: string }): ReactElement {
  const query = useRecordQuery({
    queryKey: ['latestElevation', burn.id],
    tables: ['logEntries'],
    read: async database => ({ elevationFt: await findLatestElevationFt(database, burn.id) }),
  });
  return (
    <QueryScreen query={query} title={title} isEditor>
      {({ elevationFt }) => <EntryForm burn={burn} source={{ kind: 'weather', elevationFt }} />}
    </QueryScreen>
  );
}

/** Asks the go/no-go questions of the burn's plan. */
function ChecklistForm({ burn, title }: { burn: Burn; title: string }): ReactElement {
  return (
    <QueryScreen query={useLinkedBurn(burn.id)} title={title} isEditor>
      {({ plan }) => <EntryForm burn={burn} source={{ kind: 'checklist', plan }} />}
    </QueryScreen>
  );
}

export function LogEntryEditorScreen({ route }: ScreenProps<'LogEntryEditor'>): ReactElement {
  const { burnId, ...source } = route.params;
  const title = formatEntryTitle(source);
  return (
    <DeferredEditor title={title}>
      <QueryScreen query={useBurn(burnId)} title={title} isEditor>
        {burn => {
          // A draft already holds its elevation or its questions.
          switch (source.draft ? null : source.kind) {
            case 'weather':
              return <ReadingForm burn={burn} title={title} />;
            case 'checklist':
              return <ChecklistForm burn={burn} title={title} />;
            default:
              return <EntryForm burn={burn} source={source} />;
          }
        }}
      </QueryScreen>
    </DeferredEditor>
  );
}
