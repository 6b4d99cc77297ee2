import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Runs `actions[key]` for a key press while this screen is in front. Without `actions`, keys do as usual. */
export function useKeys(actions) {
  const isFocused = useIsFocused();
  const actionFor = useEffectEvent((key) => isFocused && actions?.[key.toLowerCase()]);

  useEffect(() => {
    // A click leaves the focus on its button too, but Space presses only a button that she tabbed to.
    let isTabbing = false;

    function onKey(event) {
      if (event.key === 'Tab') isTabbing = true;
      const action = actionFor(event.key);
      const pressesControl =
        event.key === ' ' && isTabbing && event.target.closest('button, [aria-checked]');
      if (!action || pressesControl || event.ctrlKey || event.metaKey || event.altKey) return;
      event.preventDefault();
      event.stopPropagation();
      if (event.type === 'keydown' && (!event.repeat || event.key.startsWith('Arrow'))) action();
    }

    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    document.addEventListener('keydown', onKey, options);
    document.addEventListener('keyup', onKey, options);
    document.addEventListener('pointerdown', () => (isTabbing = false), options);
    return () => listening.abort();
  }, []);
}
