import { invalid } from '../../services/refusal.js';

const PATIENCE_MS = 10_000;
const PLAYLIST_START = '#EXTM3U';

const refuse = (streamUrl) => invalid({ streamUrl });

// Phones, and the web app's content security policy, refuse plain http from any other host.
export function playableUrl({ publicUrl }, address) {
  const url = URL.canParse(address) && new URL(address);
  if (url && (url.protocol === 'https:' || url.origin === publicUrl)) return url.href;
  throw refuse('Give the stream’s https address, like https://example.com/a.m3u8.');
}

/** Reads no more than it needs, since a wrong address may be that of a whole film. */
async function isPlaylist({ body }) {
  let start = '';
  for await (const text of body?.pipeThrough(new TextDecoderStream()) ?? []) {
    start += text;
    if (start.length >= PLAYLIST_START.length) break;
  }
  return start.startsWith(PLAYLIST_START);
}

/** Fetches an address as a member's browser would, and refuses it unless it is an HLS stream. */
export async function checkStream(settings, url) {
  const { publicUrl } = settings;
  const unreachable = () => {
    throw refuse(`${new URL(url).host} didn’t answer. Check the address.`);
  };
  const reply = await fetch(url, {
    headers: publicUrl ? { Origin: publicUrl } : {},
    signal: AbortSignal.timeout(PATIENCE_MS),
  }).catch(unreachable);
  const isStream = await isPlaylist(reply).catch(unreachable);

  playableUrl(settings, reply.url);
  if (!reply.ok) {
    throw refuse(
      `That address answered ${reply.status}. Start the stream first, or add --unchecked to set it ahead of time.`,
    );
  }
  if (!isStream) {
    throw refuse('That address isn’t an HLS stream. Give its playlist, which ends in .m3u8.');
  }
  if (publicUrl && !['*', publicUrl].includes(reply.headers.get('Access-Control-Allow-Origin'))) {
    throw refuse(`Browsers couldn’t play that stream. Have its host allow ${publicUrl} by CORS.`);
  }
}
