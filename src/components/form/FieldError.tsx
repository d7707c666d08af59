import type { ReactNode } from 'react';

import { IconLabel } from '../IconLabel';
import { useAnnouncement } from '../useAnnouncement';

interface FieldErrorProps {
  message: string | undefined;
}

export function FieldError({ message }: FieldErrorProps): ReactNode {
  useAnnouncement(message ?? null);
  if (!message) return null;
  return <IconLabel role="alert" icon="alert-circle-outline" color="danger" label={message} />;
}
