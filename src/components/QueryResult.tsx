import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LoadErrorBanner } from './LoadErrorBanner';
import type { Query } from '../store/useQuery';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

interface QueryResultProps<Data> {
  query: Query<Data>;
  /** Close to the height of the result, so that the layout does not shift. */
  placeholderHeight: number;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, failed or loaded state of a query. */
export function QueryResult<Data>({
  query,
  placeholderHeight,
  children,
}: QueryResultProps<Data>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.hasFailed) return <LoadErrorBanner onRetry={query.retryQuery} />;
  if (query.data !== null) return children(query.data);
  return (
    <View
      accessible
      role="progressbar"
      aria-busy
      aria-label={t('common.loading')}
      style={{
        height: placeholderHeight,
        borderRadius: RADIUS.card,
        backgroundColor: colors.neutralTint,
      }}
    />
  );
}
