import type { KeepStateOptions } from 'react-hook-form';

/** What an open form keeps when a sync changes its `values`. */
export const SYNC_RESET_OPTIONS: KeepStateOptions = {
  keepDirtyValues: true,
  keepErrors: true,
  // Only a submitted form validates again as the user types.
  keepIsSubmitted: true,
};
