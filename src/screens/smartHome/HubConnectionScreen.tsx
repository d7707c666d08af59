import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod/v3';

import { SyncFailureBanner } from './SyncFailureBanner';
import { useSmartHomeConnection } from './useSmartHomeConnection';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/form/FormTextField';
import { IconLabel } from '../../components/IconLabel';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenFooter } from '../../components/ScreenFooter';
import { Stack } from '../../components/Stack';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { useUnsavedInputGuard } from '../../navigation/useUnsavedInputGuard';
import { useActions } from '../../store/StoreProvider';
import { useQuery } from '../../store/useQuery';

const VERBATIM_INPUT = { autoCapitalize: 'none', autoComplete: 'off', autoCorrect: false } as const;

export function HubConnectionScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: storedAddress } = useQuery(useActions().loadHubAddress);
  const schema = z.object({
    address: z.string().trim().min(1, t('hub.addressMissing')),
    token: z.string().trim().min(1, t('hub.tokenMissing')),
  });
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(schema),
    values: { address: storedAddress ?? '', token: '' },
    resetOptions: { keepDirtyValues: true },
  });
  const closeScreen = useUnsavedInputGuard(Object.keys(formState.dirtyFields).length > 0);
  const { isConnecting, failure, requestConnection } = useSmartHomeConnection(closeScreen);
  const submitForm = handleSubmit((credentials) => {
    Keyboard.dismiss();
    requestConnection(credentials);
  });

  return (
    <Screen>
      <StackHeader title={t('hub.title')} />
      <ScreenContent>
        <Stack gap="gutter">
          {failure ? (
            <SyncFailureBanner status={failure} />
          ) : (
            <Stack isRow>
              <IconTile isLarge icon="home-assistant" />
              <Text color="textSecondary">{t('hub.message')}</Text>
            </Stack>
          )}
          <FormTextField
            {...VERBATIM_INPUT}
            control={control}
            name="address"
            label={t('hub.address')}
            hint={t('hub.addressHint')}
            placeholder="homeassistant.local:8123"
            keyboardType="url"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('token')}
          />
          <FormTextField
            {...VERBATIM_INPUT}
            control={control}
            name="token"
            label={t('hub.token')}
            hint={t('hub.tokenHint')}
            secureTextEntry
            returnKeyType="go"
            onSubmitEditing={() => submitForm()}
          />
          <IconLabel icon="lock-outline" color="primary" label={t('hub.tokenStorage')} />
        </Stack>
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={t(isConnecting ? 'hub.connecting' : 'hub.connect')}
          isBusy={isConnecting}
          onPress={submitForm}
        />
      </ScreenFooter>
    </Screen>
  );
}
