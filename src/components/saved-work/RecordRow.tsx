import { memo } from 'react';

import { RecordCard, type RecordCardProps } from './RecordCard';
import { SwipeToDelete } from './SwipeToDelete';

interface RecordRowProps extends RecordCardProps {
  onDelete: (recordId: string) => void;
}

/** Every read of a list yields new objects, so records are compared by content. */
function arePropsEqual(previous: RecordRowProps, next: RecordRowProps): boolean {
  return (
    previous.caption === next.caption &&
    previous.onOpen === next.onOpen &&
    previous.onDelete === next.onDelete &&
    previous.onShowActions === next.onShowActions &&
    JSON.stringify(previous.record) === JSON.stringify(next.record)
  );
}

export const RecordRow = memo(function RecordRow(props: RecordRowProps) {
  const { record, caption, onOpen, onShowActions, onDelete } = props;
  return (
    <SwipeToDelete
      recordId={record.id}
      onDelete={onDelete}
      renderCard={(isSwiped) => (
        <RecordCard
          record={record}
          caption={caption}
          onOpen={(recordId) => !isSwiped && onOpen(recordId)}
          onShowActions={() => !isSwiped && onShowActions(record)}
        />
      )}
    />
  );
}, arePropsEqual);
