import { PortalHost } from '@rn-primitives/portal';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

const useOpenSheetCount = create(() => 0);

/**
 * Draws sheets above `children`, which it hides from screen readers meanwhile. Sheets are not
 * native modals, because iOS cannot present a picker or another modal while one is closing.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const isSheetOpen = useOpenSheetCount((count) => count > 0);
  return (
    <>
      {/* If this view could be flattened, each sheet would move the native stack to a new parent. */}
      <View collapsable={false} className="flex-1" aria-hidden={isSheetOpen}>
        {children}
      </View>
      <PortalHost />
    </>
  );
}

export function useRegisterSheet(): void {
  useEffect(() => {
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, []);
}
