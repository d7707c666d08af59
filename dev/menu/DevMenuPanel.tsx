import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../src/components/Button';
import { HeaderBar } from '../../src/components/HeaderBar';
import { IconButton } from '../../src/components/IconButton';
import { Screen } from '../../src/components/Screen';
import { ScreenContent } from '../../src/components/ScreenContent';
import { Stack } from '../../src/components/Stack';
import { Text } from '../../src/components/Text';
import type { Database } from '../../src/database/database';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { useActions } from '../../src/store/StoreProvider';
import { useTask } from '../../src/store/useTask';
import { DEFAULT_DEV_STATE, DEV_OPTION_VALUES, useDevState, type DevOptions } from '../devOptions';
import { seedSampleHome } from '../sampleHome';

export interface DevMenuProps {
  database: Database;
}

interface DevMenuPanelProps extends DevMenuProps {
  onClose: () => void;
}

interface ButtonGroupProps {
  title: string;
  children: ReactNode;
}

const CLOCK_STEPS_MS = {
  '+5 min': 5 * MINUTE_MS,
  '+1 h': HOUR_MS,
  '+3 h': 3 * HOUR_MS,
  '+1 day': DAY_MS,
};
const OPTION_NAMES = Object.keys(DEV_OPTION_VALUES) as (keyof DevOptions)[];

export function DevMenuPanel({ database, onClose }: DevMenuPanelProps): ReactNode {
  const { completeOnboarding, deleteAllData, getNow, openApp } = useActions();
  const { runTask } = useTask();
  const devState = useDevState();

  async function resetApp(): Promise<void> {
    useDevState.setState(DEFAULT_DEV_STATE);
    await deleteAllData();
    // Notifies the app again, because the defaults may have launched another instance of it.
    useDevState.setState({});
    onClose();
  }

  async function loadSampleHome(): Promise<void> {
    await deleteAllData();
    await seedSampleHome(database, getNow());
    await completeOnboarding();
    await openApp();
    onClose();
  }

  return (
    <Screen>
      <HeaderBar>
        <Stack isFlexible>
          <Text role="heading" variant="titleLarge">
            Dev menu
          </Text>
        </Stack>
        <IconButton icon="close" label="Close dev menu" onPress={onClose} />
      </HeaderBar>
      <ScreenContent hasBottomInset>
        <ButtonGroup title="data">
          <Button
            isCompact
            variant="outlined"
            label="Load sample home"
            onPress={() => runTask(loadSampleHome)}
          />
          <Button isCompact variant="outlined" label="Reset" onPress={() => runTask(resetApp)} />
        </ButtonGroup>
        <ButtonGroup title={`clock: ${new Date(getNow()).toLocaleString()}`}>
          {Object.entries(CLOCK_STEPS_MS).map(([label, stepMs]) => (
            <Button
              key={label}
              isCompact
              variant="outlined"
              label={label}
              onPress={() =>
                useDevState.setState({ clockOffsetMs: devState.clockOffsetMs + stepMs })
              }
            />
          ))}
        </ButtonGroup>
        {OPTION_NAMES.map((name) => (
          <ButtonGroup key={name} title={name}>
            {DEV_OPTION_VALUES[name].map((value) => (
              <Button
                key={value}
                isCompact
                variant={devState[name] === value ? 'filled' : 'outlined'}
                label={value}
                accessibilityLabel={`${name}: ${value}`}
                onPress={() => useDevState.setState({ [name]: value })}
              />
            ))}
          </ButtonGroup>
        ))}
      </ScreenContent>
    </Screen>
  );
}

function ButtonGroup({ title, children }: ButtonGroupProps): ReactNode {
  return (
    <Stack gap="xs">
      <Text variant="captionBold" color="textSecondary">
        {title}
      </Text>
      <Stack isRow gap="sm" style={styles.buttons}>
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  buttons: { flexWrap: 'wrap' },
});
