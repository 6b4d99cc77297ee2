import { useCallback, useEffect, useRef } from 'react';

/** `[path, remember]` for a link that she followed while signed out, to be opened once she is in. */
export function useWantedPath(isSignedIn) {
  const wanted = useRef(null);
  const remember = useCallback((path) => {
    wanted.current = path;
  }, []);
  // The address that one member signs out at is no link for the next.
  useEffect(() => (isSignedIn ? () => remember(null) : undefined), [isSignedIn, remember]);
  return [wanted.current, remember];
}
