import { ReadableError } from '@/lib/ReadableError';
import { reportProblem } from '@/services/reportProblem';
import { failures } from '@/shared/copy/failures';

let loading;

const loadScript = (src) =>
  new Promise((onload, onerror) => {
    document.head.append(Object.assign(document.createElement('script'), { src, onload, onerror }));
  });

/** Fetches what Today needs beyond Welcome, which a built page lists. The second load builds on it too. */
export function loadMemberScripts() {
  const listed = [...document.querySelectorAll('meta[name="member-script"]')];
  loading ??= Promise.all(listed.map(({ content }) => loadScript(content))).catch((cause) => {
    loading = undefined;
    throw new ReadableError(failures.screenNotLoaded, { cause });
  });
  return loading;
}

// An entry point imports this file first, so that the scripts download while the libraries start.
loadMemberScripts().catch(reportProblem);
