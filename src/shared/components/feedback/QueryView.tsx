import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeferredBody } from '../layout/DeferredBody';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { ScrollBody } from '../layout/ScrollBody';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface QueryViewProps<Data> {
  /** Null data means that the record no longer exists. */
  query: UseQueryResult<Data | null>;
  children(data: Data): ReactElement;
}

/** The loading, error or missing state of a query without data. */
export function QueryFallback({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation();
  if (query.isPending) {
    return (
      <DeferredBody>
        <Skeleton />
      </DeferredBody>
    );
  }
  return (
    <ScrollBody>
      {query.isError ? (
        <EmptyState
          icon="warning"
          tone="red"
          title={t('errors.loadTitle')}
          message={t('errors.loadMessage')}
          action={{ label: t('tryAgain'), icon: 'refresh', onPress: () => query.refetch() }}
        />
      ) : (
        <EmptyState
          icon="trash"
          tone="neutral"
          title={t('errors.missingTitle')}
          message={t('errors.missingMessage')}
        />
      )}
    </ScrollBody>
  );
}

/** Renders `children` with the query's data, or its loading, error or missing state. */
export function QueryView<Data extends object>({
  query,
  children,
}: QueryViewProps<Data>): ReactElement {
  return query.data ? children(query.data) : <QueryFallback query={query} />;
}

interface QueryScreenProps<Data> extends QueryViewProps<Data> {
  /** Shown in the header until the data arrives. */
  title: string;
  /** Keeps the last data, and so the typed text, if another device deletes the record. */
  isEditor?: boolean;
}

/** A `QueryView` for a whole screen. */
export function QueryScreen<Data extends object>({
  query,
  title,
  isEditor,
  children,
}: QueryScreenProps<Data>): ReactElement {
  const lastDataRef = useRef(query.data);
  useEffect(() => {
    lastDataRef.current = query.data ?? lastDataRef.current;
  });
  const data = isEditor ? query.data ?? lastDataRef.current : query.data;
  return data ? (
    children(data)
  ) : (
    <Screen>
      <ScreenHeader title={title} isClose={isEditor} />
      <QueryFallback query={query} />
    </Screen>
  );
}
