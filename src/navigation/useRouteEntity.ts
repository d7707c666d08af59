import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Closes the screen when its entity is gone, and keeps the last value for the exit animation. */
export function useRouteEntity<Entity>(entity: Entity | null): Entity | null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [lastEntity, setLastEntity] = useState(entity);
  if (entity !== null && entity !== lastEntity) setLastEntity(entity);

  const isGone = entity === null;
  useEffect(() => {
    if (isGone && isFocused) navigation.goBack();
  }, [isGone, isFocused, navigation]);

  return entity ?? lastEntity;
}
