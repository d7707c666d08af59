import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import appConfig from '../../../app.json';
import { CenteredMessage } from '../../components/CenteredMessage';
import { WindowIllustration } from '../../components/illustrations/WindowIllustration';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { Section } from '../../components/Section';
import { StackHeader } from '../../components/StackHeader';

const CREDITS = [
  {
    key: 'cities',
    icon: 'city-variant-outline',
    source: 'SimpleMaps World Cities Database, simplemaps.com · CC BY 4.0',
  },
  { key: 'font', icon: 'format-font', source: 'Plus Jakarta Sans · SIL Open Font License 1.1' },
  {
    key: 'icons',
    icon: 'shape-outline',
    source: 'Material Design Icons, Pictogrammers · Apache 2.0',
  },
  {
    key: 'daylight',
    icon: 'weather-sunset',
    source: 'SunCalc, Volodymyr Agafonkin · BSD 2-Clause',
  },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('about.title')} />
      <ScreenContent hasBottomInset>
        <WindowIllustration size={140} />
        <CenteredMessage
          overline={t('about.version', { version: appConfig.expo.version })}
          title={t('common.appName')}
          message={t('about.privacy')}
        />
        <Section title={t('about.credits')}>
          <RowGroup>
            {CREDITS.map(({ key, icon, source }) => (
              <ListRow key={key} icon={icon} title={t(`about.${key}`)} subtitle={source} />
            ))}
          </RowGroup>
        </Section>
      </ScreenContent>
    </Screen>
  );
}
