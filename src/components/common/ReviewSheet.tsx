import type { ReactNode } from 'react';
import type { CommandState } from '../../hooks/data/useCommand';
import { ReviewButton, ReviewSummary } from './ReviewSummary';
import { Sheet } from './Sheet';

export function ReviewSheet({ command }: { command: CommandState }): ReactNode {
  const { review } = command;
  return (
    review && (
      <Sheet
        title={review.request.message}
        onClose={review.decline}
        locked={command.busy}
        footer={<ReviewButton command={command} />}
      >
        <ReviewSummary request={review.request} />
      </Sheet>
    )
  );
}
