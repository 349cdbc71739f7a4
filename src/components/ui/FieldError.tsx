import { useAnnouncement } from '@/hooks/useAnnouncement';

import { IconLabel } from './IconLabel';

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <IconLabel
      role="alert"
      icon="alert-circle"
      label={message}
      variant="captionStrong"
      color="danger"
    />
  );
}
