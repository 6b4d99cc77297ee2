import { useReducer } from 'react';

/** `[isFilled, toggle]`. The native full screen would force its own controls, so the Player fills the screen itself. */
export const useFullScreen = () => useReducer((isFilled) => !isFilled, false);
