import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** Follows one key while the caller's screen is in front. Leaving the window or the screen releases it. */
export function useKey(code: string, onChange: (down: boolean) => void): void {
  const isFocused = useIsFocused();
  const change = useEffectEvent(onChange);
  useEffect(() => {
    if (!isFocused) return;
    const listening = new AbortController();
    let held = false;
    const hold = (down: boolean): void => {
      if (down !== held) change((held = down));
    };
    const follow = (event: KeyboardEvent): void => {
      if (event.code === code) hold(event.type === 'keydown' && !event.ctrlKey && !event.metaKey);
    };
    window.addEventListener('keydown', follow, listening);
    window.addEventListener('keyup', follow, listening);
    window.addEventListener('blur', () => hold(false), listening);
    return () => {
      listening.abort();
      hold(false);
    };
  }, [code, isFocused]);
}
