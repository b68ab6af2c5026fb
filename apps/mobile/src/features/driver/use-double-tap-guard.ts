import { useEffect, useState } from 'react';

export const DOUBLE_TAP_GUARD_MS = 700;

/**
 * Returns true for `DOUBLE_TAP_GUARD_MS` after the mount and after each change of `buttonKey`. The
 * screen advances at once, so the second tap of a double tap would press the next button.
 */
export function useDoubleTapGuard(buttonKey: string): boolean {
  const [unguardedKey, setUnguardedKey] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setUnguardedKey(buttonKey), DOUBLE_TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, [buttonKey]);

  return unguardedKey !== buttonKey;
}
