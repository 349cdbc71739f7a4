import { IconLabel } from './IconLabel';

/** The user's note on a record, for a row's `children`. */
export function RowNote({ note }: { note: string }) {
  return note !== '' && <IconLabel icon="chatbox-outline" label={note} numberOfLines={2} />;
}
