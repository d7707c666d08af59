import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Slider } from './Slider';
import { Stack } from './Stack';
import { Text } from './Text';
import { SPACING } from '../theme/metrics';

export function SliderRow(props: ComponentProps<typeof Slider>): ReactNode {
  return (
    <View style={styles.row}>
      <Stack isRow>
        <Text variant="bodyBold" style={styles.label}>
          {props.label}
        </Text>
        <Text variant="bodyBold" color="primary">
          {props.valueText}
        </Text>
      </Stack>
      <Slider {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.md },
  label: { flex: 1 },
});
