import { isPending, isStored } from '@fourte/rules/plans/downloads';
import { onlineManager } from '@tanstack/react-query';
import { reportProblem } from '@/services/reportProblem';
import { downloadsCopy } from '@/shared/copy/downloads';
import { describeFailure } from '@/shared/copy/failures';
import { filesOf, lessonKey, LIST_KEY, PROGRESS_KEY, withoutLinks } from './downloadShelf';
import { fetchClassFiles } from './fetchClassFiles';

/**
 * Fetches her pending downloads, one at a time across all tabs. One that a killed app or a sign-out
 * cut short is still pending, so it starts again. Returns `stop`.
 */
export function keepDownloading({ api, clock, values, folder }) {
  const listed = () => values.get(LIST_KEY) ?? [];
  const isListed = (localPath) => listed().some((download) => download.localPath === localPath);
  const nextInLine = () => !stopped && onlineManager.isOnline() && listed().find(isPending);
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
    const { localPath } = download;
    underWay = { localPath, controller: new AbortController() };
    const { signal } = underWay.controller;
    const onPercent = (percent) =>
      values.update([PROGRESS_KEY], () => ({ localPath, percent })).catch(reportProblem);
    try {
      const { lesson, ...saved } = await fetchClassFiles({ api, folder }, download, {
        signal,
        onPercent,
      });
      // Nothing is kept for a download that she removed in its last moment.
      await values.update([lessonKey(lesson.id)], (kept) => kept && withoutLinks(lesson));
      const downloadedAt = new Date(clock.now()).toISOString();
      await amend(download, { ...saved, state: 'stored', downloadedAt });
    } catch (error) {
      if (signal.aborted) return;
      reportProblem(error);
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
