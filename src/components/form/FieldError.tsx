import type { ReactNode } from 'react';

import { IconLabel } from '../IconLabel';
import { useAnnouncement } from '../useAnnouncement';

interface FieldErrorProps {
  /** Spoken before the message, because the screen reader's focus is elsewhere. */
  fieldLabel: string;
  message: string | undefined;
}

export function FieldError({ fieldLabel, message }: FieldErrorProps): ReactNode {
  useAnnouncement(message ? `${fieldLabel}: ${message}` : null);
  if (!message) return null;
  return <IconLabel role="alert" icon="alert-circle-outline" color="danger" label={message} />;
}
