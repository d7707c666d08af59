import { useTranslation } from 'react-i18next';

import { useNativeControls } from './NativeControlsContext';

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
}

interface Confirmation {
  confirmAction: (request: ConfirmationRequest) => void;
  /** Asks before unsaved input is lost. */
  confirmDiscard: (onConfirm: () => void) => void;
}

export function useConfirmation(): Confirmation {
  const { t } = useTranslation();
  const { showAlert } = useNativeControls();

  function confirmAction({
    title,
    message,
    confirmLabel,
    cancelLabel,
    onConfirm,
  }: ConfirmationRequest): void {
    showAlert(title, message, [
      { text: cancelLabel ?? t('common.cancel'), style: 'cancel' },
      { text: confirmLabel, style: 'destructive', onPress: onConfirm },
    ]);
  }

  return {
    confirmAction,
    confirmDiscard: (onConfirm) =>
      confirmAction({
        title: t('form.discardTitle'),
        message: t('form.discardMessage'),
        confirmLabel: t('form.discard'),
        cancelLabel: t('form.keepEditing'),
        onConfirm,
      }),
  };
}
