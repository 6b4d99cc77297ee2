import { isPending, isStored, lacksExtras } from '@fourte/rules/plans/downloads';
import { onlineManager } from '@tanstack/react-query';
import { reportProblem } from '@/services/reportProblem';
import { downloadsCopy } from '@/shared/copy/downloads';
import { describeFailure } from '@/shared/copy/failures';
import { filesOf, lessonKey, LIST_KEY, PROGRESS_KEY, withoutLinks } from './downloadShelf';
import { fetchClassFiles, topUpClassFiles } from './fetchClassFiles';

/**
 * Fetches her pending downloads, one at a time across all tabs. One that a killed app or a sign-out
 * cut short is still pending, so it starts again. Then, once in each launch, it tops up those
 * without captions or clips. Returns `stop`.
 */
export function keepDownloading({ api, clock, values, folder }) {
  const listed = () => values.get(LIST_KEY) ?? [];
  const isListed = (localPath) => listed().some((download) => download.localPath === localPath);
  const attempted = new Set();
  const awaitsTopUp = (download) => lacksExtras(download) && !attempted.has(download.localPath);
  const nextInLine = () =>
    !stopped &&
    onlineManager.isOnline() &&
    (listed().find(isPending) ?? listed().find(awaitsTopUp));
  let underWay;
  let isBusy = false;
  let stopped = false;

  const amend = ({ localPath }, news) =>
    values.update([LIST_KEY], (downloads) =>
      downloads.map((other) => (other.localPath === localPath ? { ...other, ...news } : other)),
    );

  /** Makes the folder and the list agree. */
  async function sweep() {
    const names = await folder.list();
    const stored = listed().filter(isStored);
    const needed = stored.flatMap(filesOf);
    await Promise.all(names.filter((name) => !needed.includes(name)).map(folder.remove));
    for (const lost of stored.filter(({ localPath }) => !names.includes(localPath))) {
      await amend(lost, { state: 'failed', failure: downloadsCopy.lost });
    }
  }

  async function attempt(download) {
    const { classId, localPath } = download;
    attempted.add(localPath);
    underWay = { localPath, controller: new AbortController() };
    const { signal } = underWay.controller;
    const onPercent = (percent) =>
      values.update([PROGRESS_KEY], () => ({ localPath, percent })).catch(reportProblem);
    try {
      const fetchFiles = isStored(download) ? topUpClassFiles : fetchClassFiles;
      const options = { signal, onPercent, kept: values.get(lessonKey(classId)) };
      const { lesson, ...saved } = (await fetchFiles({ api, folder }, download, options)) ?? {};
      if (!lesson) return;
      // Nothing is kept for a download that she removed in its last moment.
      await values.update([lessonKey(classId)], (kept) => kept && withoutLinks(lesson));
      const downloadedAt = download.downloadedAt ?? new Date(clock.now()).toISOString();
      await amend(download, { ...saved, state: 'stored', downloadedAt });
    } catch (error) {
      if (signal.aborted) return;
      reportProblem(error);
      // A top-up that fails leaves the download as it was, and its files to the sweep.
      if (isStored(download)) return;
      await amend(download, { state: 'failed', failure: describeFailure(error) });
    } finally {
      underWay = undefined;
    }
  }

  /** Clears up after the last attempt, and makes the next. Resolves to whether there was one to make. */
  async function takeTurn() {
    if (stopped) return false;
    // Another tab's news can arrive after its turn has ended. Rewriting the list reads it afresh.
    await values.update([LIST_KEY], (downloads) => downloads);
    await values.update([PROGRESS_KEY], () => undefined);
    await sweep().catch(reportProblem);
    const download = nextInLine();
    if (download) await attempt(download);
    return Boolean(download);
  }

  async function takeTurns() {
    isBusy = true;
    try {
      while ((await folder.inTurn(takeTurn)) || nextInLine());
    } catch (error) {
      // Signing out closes her store under whatever is being written.
      if (!stopped) reportProblem(error);
    }
    isBusy = false;
  }

  function followChanges() {
    if (underWay && !isListed(underWay.localPath)) underWay.controller.abort();
    if (!isBusy && nextInLine()) takeTurns();
  }

  const subscriptions = [values.subscribe(followChanges), onlineManager.subscribe(followChanges)];
  if (values.get(LIST_KEY)) takeTurns();

  return () => {
    stopped = true;
    underWay?.controller.abort();
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
