import { useTranslation } from 'react-i18next';

import type { CompletionResult } from '../../domain/sessions/ventilationSession';
import { getShortSessionMessage } from '../../i18n/sessionText';
import { useStackNavigation } from '../../navigation/routes';
import { useActions } from '../../store/StoreProvider';

export function useCompletionToast(): (result: CompletionResult) => void {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { showToast } = useActions();

  return (result) => {
    if (result.outcome === 'notRunning') return;
    if (result.outcome !== 'completed') {
      const message = result.outcome === 'expired' ? t('timer.expired') : getShortSessionMessage(t);
      showToast({ kind: 'info', title: t('timer.notCounted'), message });
      return;
    }
    const titles = result.unlockedIds.map((id) => t(`achievements.title.${id}`)).join(', ');
    showToast({
      kind: titles ? 'unlock' : 'streak',
      title: t('timer.streak', { days: result.streakDays }),
      message: titles ? t('timer.unlocked', { titles }) : t('timer.completed'),
      action: {
        label: t('timer.view'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Achievements' }, { pop: true }),
      },
    });
  };
}
