import { decodeHTML } from 'entities';

// SubRip has no standard. Editors leave out hours, numbers and blank lines, and mix commas with
// points, so a cue is found by its line of times alone.
const TIME = /(?:(\d+):)?(\d\d?):(\d\d?)(?:[.,](\d+)|:(\d{3}))?/.source;
const TIMING = new RegExp(`^${TIME}\\s*-+>\\s*${TIME}(?:\\s|$)`);
const MEANT_AS_TIMING = /^\d[\d:.,;]+\s*-+>/;
// The tags of both formats, karaoke times, and the overrides such as {\an8} that SubRip picks up.
const STYLING = /<\/?(?:[biucv]|font|span|lang|ruby|rt)(?:[ .][^<>]*)?>|<[\d:.]+>|\{\\[^{}]*\}/gi;
const HOUR_SEC = 3600;

const secondsOf = ([hours = 0, minutes, seconds, fraction, milliseconds]) =>
  hours * HOUR_SEC + minutes * 60 + Number(`${seconds}.${fraction ?? milliseconds ?? 0}`);

function* findBlocks(text) {
  let block;
  for (const [index, untrimmed] of text.split(/\r*\n|\r/).entries()) {
    const line = untrimmed.trim();
    const times = TIMING.exec(line)?.slice(1);
    if (times) {
      // The line before the times is the next cue's number.
      if (/^\d+$/.test(block?.lines.at(-1))) block.lines.pop();
      if (block) yield block;
      block = { startSec: secondsOf(times), endSec: secondsOf(times.slice(5)), lines: [] };
    } else if (MEANT_AS_TIMING.test(line)) {
      throw new Error(`the times on line ${index + 1} aren’t like 00:01:02,500 --> 00:01:04,000`);
    } else {
      block?.lines.push(line);
    }
  }
  if (block) yield block;
}

function plainTextOf(lines, isWebVtt) {
  // What follows a blank line in WebVTT is a note, a style or the next cue's name.
  const own = isWebVtt && lines.includes('') ? lines.slice(0, lines.indexOf('')) : lines;
  return decodeHTML(
    own
      .join('\n')
      .replace(STYLING, '')
      .replace(/<br\s*\/?>|\\N/g, '\n'),
  )
    .replace(/\s*\n\s*/g, '\n')
    .trim();
}

/** The `{startSec, endSec, text}` of a .srt or .vtt file, in order. Throws the reason if it has none. */
export function readCues(text) {
  const isWebVtt = text.trimStart().startsWith('WEBVTT');
  const cues = [...findBlocks(text)]
    .map(({ lines, ...times }) => ({ ...times, text: plainTextOf(lines, isWebVtt) }))
    .filter((cue) => cue.text && cue.endSec > cue.startSec)
    .sort((a, b) => a.startSec - b.startSec);
  if (cues.length === 0) throw new Error('it has no timed text');

  // Resolve and Final Cut start a timeline at 01:00:00, and no class is silent for its first hour.
  const offset = Math.floor(cues[0].startSec / HOUR_SEC) * HOUR_SEC;
  return cues.map((cue) => ({
    ...cue,
    startSec: cue.startSec - offset,
    endSec: cue.endSec - offset,
  }));
}

const timeOf = (seconds) => new Date(Math.round(seconds * 1000)).toISOString().slice(11, 23);

const escaped = (text) =>
  text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');

export function toWebVtt(cues) {
  const blocks = cues.map(
    ({ startSec, endSec, text }) => `${timeOf(startSec)} --> ${timeOf(endSec)}\n${escaped(text)}\n`,
  );
  return ['WEBVTT\n', ...blocks].join('\n');
}
