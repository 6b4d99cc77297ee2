import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

/** Runs `actions[key]` for a key press while this screen is in front. Without `actions`, keys do as usual. */
export function useKeys(actions) {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!actions || !isFocused) return undefined;
    function onKeyDown(event) {
      const action = actions[event.key.toLowerCase()];
      const pressesButton = event.key === ' ' && event.target.closest('button');
      if (!action || pressesButton || event.ctrlKey || event.metaKey || event.altKey) return;
      event.preventDefault();
      action();
    }
    document.addEventListener('keydown', onKeyDown);
    return () => document.removeEventListener('keydown', onKeyDown);
  }, [actions, isFocused]);
}
