import { PortalHost } from '@rn-primitives/portal';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import { DOUBLE_TAP_MS } from '@/constants/timing';
import { useIsElapsed } from '@/hooks/useIsElapsed';

const useOpenSheets = create(() => ({ openCount: 0, changeCount: 0 }));

/**
 * Draws sheets above `children`, which it hides from screen readers meanwhile. Sheets are not
 * native modals, because iOS cannot present a picker or another modal while one is closing.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const { openCount, changeCount } = useOpenSheets();
  const isSettled = useIsElapsed(DOUBLE_TAP_MS, changeCount) || changeCount === 0;
  return (
    <>
      {/* If this view could be flattened, each sheet would move the native stack to a new parent. */}
      <View collapsable={false} className="flex-1" aria-hidden={openCount > 0}>
        {children}
      </View>
      <PortalHost />
      {/* Takes the second tap of a double tap, which would press whatever has just appeared. */}
      {!isSettled && <View collapsable={false} className="absolute inset-0" />}
    </>
  );
}

export function useRegisterSheet(): void {
  useEffect(() => {
    changeOpenCount(1);
    return () => changeOpenCount(-1);
  }, []);
}

function changeOpenCount(delta: number): void {
  useOpenSheets.setState(({ openCount, changeCount }) => ({
    openCount: openCount + delta,
    changeCount: changeCount + 1,
  }));
}
