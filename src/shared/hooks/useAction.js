import { useRef, useState } from 'react';
import { reportProblem } from '@/services/reportProblem';
import { describeFailure } from '../copy/failures';

/** Runs async work for a tap, one at a time. `failure` is what to tell her if it threw. */
export function useAction(work) {
  const [state, setState] = useState({ busy: false, failure: null });
  // State alone would let a second tap through before the next render.
  const running = useRef(false);

  async function run(...args) {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, failure: null });
    let failure = null;
    try {
      await work(...args);
    } catch (error) {
      reportProblem(error);
      failure = describeFailure(error);
    }
    running.current = false;
    setState({ busy: false, failure });
  }

  return { ...state, run };
}
