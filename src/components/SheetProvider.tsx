import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';

import { Stack } from './Stack';

interface SheetProviderProps {
  children: ReactNode;
}

const RegisterSheetContext = createContext<(() => () => void) | null>(null);

/** Hosts the sheets, and hides the screens from screen readers while one is open. */
export function SheetProvider({ children }: SheetProviderProps): ReactNode {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);
  return (
    <RegisterSheetContext value={registerSheet}>
      <BottomSheetModalProvider>
        {/* A view that is flattened and then restored would remount the native navigation stack. */}
        <Stack isFlexible gap="none" collapsable={false} aria-hidden={openSheetCount > 0}>
          {children}
        </Stack>
      </BottomSheetModalProvider>
    </RegisterSheetContext>
  );
}

export function useSheetRegistration(): void {
  const registerSheet = useContext(RegisterSheetContext);
  useEffect(() => registerSheet?.(), [registerSheet]);
}
