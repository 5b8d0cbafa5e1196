import { createContext, use, useEffect } from 'react';

export const SetSheetDirtyContext = createContext<
  ((isDirty: boolean) => void) | undefined
>(undefined);

/** While `isDirty`, the enclosing sheet asks before a press outside it or Android back closes it. */
export function useSheetDiscardGuard(isDirty: boolean): void {
  const setSheetDirty = use(SetSheetDirtyContext);
  useEffect(() => {
    setSheetDirty?.(isDirty);
    return () => setSheetDirty?.(false);
  }, [isDirty, setSheetDirty]);
}
