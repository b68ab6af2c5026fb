import type { ReactElement } from 'react';
import { Column } from './column.tsx';
import { EmptyState } from './empty-state.tsx';

interface NoResultsStateProps {
  title: string;
  message: string;
}

/** The empty state of a search. It is compact, so that it fits above the keyboard. */
export function NoResultsState({ title, message }: NoResultsStateProps): ReactElement {
  return (
    <Column paddingY="xl">
      <EmptyState isCompact illustration="noResults" title={title} message={message} />
    </Column>
  );
}
