import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { emitResponse, removeNotification, useBannerState } from './bannerNotifier';
import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { Grid } from '../../src/components/Grid';
import { IconButton } from '../../src/components/IconButton';
import { IconTile } from '../../src/components/IconTile';
import { Stack } from '../../src/components/Stack';
import { Text } from '../../src/components/Text';
import { Touchable } from '../../src/components/Touchable';
import { parseNotificationId } from '../../src/domain/notification';
import { SECOND_MS } from '../../src/domain/time';
import { useClockValue } from '../../src/store/useClockValue';
import { SPACING } from '../../src/theme/metrics';

const BANNER_DURATION_MS = 8 * SECOND_MS;

export function NotificationBanner(): ReactNode {
  const { t } = useTranslation();
  const notifications = useBannerState((state) => state.notifications);
  const notification =
    notifications[useClockValue((now) => notifications.findIndex(({ at }) => at <= now))];

  useEffect(() => {
    if (!notification) return;
    const timer = setTimeout(() => removeNotification(notification.id), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  if (!notification) return null;
  const { id, title, body } = notification;
  return (
    <Card role="status" aria-label="Notification" style={styles.banner}>
      <Stack isRow>
        <IconTile icon="window-open-variant" />
        <Touchable isLarge onPress={() => emitResponse(id, 'open')} style={styles.texts}>
          <Text variant="bodyBold">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {body}
          </Text>
        </Touchable>
        <IconButton
          icon="close"
          label="Dismiss notification"
          onPress={() => removeNotification(id)}
        />
      </Stack>
      {parseNotificationId(id)?.kind === 'recommendation' && (
        <Grid columnCount={2}>
          <Button
            isCompact
            label={t('roomDetail.start')}
            onPress={() => emitResponse(id, 'start')}
          />
          <Button
            isCompact
            variant="outlined"
            label={t('roomDetail.snooze')}
            onPress={() => emitResponse(id, 'snooze')}
          />
        </Grid>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    right: SPACING.sm,
    boxShadow: '0 8px 24px rgba(2, 6, 23, 0.25)',
  },
  texts: { flex: 1 },
});
