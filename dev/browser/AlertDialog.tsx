import type { ReactNode } from 'react';
import { StyleSheet, View, type AlertButton } from 'react-native';
import { create } from 'zustand';

import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { CenteredMessage } from '../../src/components/CenteredMessage';
import { RADIUS, SPACING } from '../../src/theme/metrics';

interface AlertState {
  alert: { title: string; message: string; buttons: AlertButton[] } | null;
}

const useAlertState = create<AlertState>(() => ({ alert: null }));

export function showAlert(title: string, message: string, buttons: AlertButton[]): void {
  useAlertState.setState({ alert: { title, message, buttons } });
}

export function AlertDialog(): ReactNode {
  const { alert } = useAlertState();
  if (!alert) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Card role="alertdialog" aria-label={alert.title} style={styles.dialog}>
        <CenteredMessage title={alert.title} titleVariant="titleMedium" message={alert.message} />
        {alert.buttons.map(({ text = '', style, onPress }) => (
          <Button
            key={text}
            variant={style === 'destructive' ? 'danger' : 'outlined'}
            label={text}
            onPress={() => {
              useAlertState.setState({ alert: null });
              onPress?.();
            }}
          />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xxl,
    backgroundColor: '#00000080',
  },
  dialog: { width: '100%', maxWidth: 340, borderRadius: RADIUS.hero, gap: SPACING.xs },
});
