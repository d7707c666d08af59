import { createContext, useContext, useState, type ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { createActions, type Actions } from './actions';
import { createAppStore, type AppState } from './appState';
import type { Dependencies } from '../services/dependencies';

interface StoreContextValue {
  store: StoreApi<AppState>;
  actions: Actions;
}

interface StoreProviderProps {
  dependencies: Dependencies;
  children: ReactNode;
}

const StoreContext = createContext<StoreContextValue | null>(null);

export function StoreProvider({ dependencies, children }: StoreProviderProps): ReactNode {
  const [value] = useState(() => {
    const store = createAppStore(dependencies);
    return { store, actions: createActions({ store, dependencies }) };
  });
  return <StoreContext value={value}>{children}</StoreContext>;
}

export function useAppState<Value>(selectValue: (state: AppState) => Value): Value {
  return useStore(useStoreContext().store, selectValue);
}

/** Every action keeps its identity for the lifetime of the app. */
export function useActions(): Actions {
  return useStoreContext().actions;
}

function useStoreContext(): StoreContextValue {
  const value = useContext(StoreContext);
  if (!value) throw new Error('StoreContext is null: the component is outside StoreProvider');
  return value;
}
