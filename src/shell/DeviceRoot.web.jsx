import interUrl from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import { watchBrowserBack } from '@/services/device/browserBack';
import { reloadWhenChunksAreGone } from '@/services/offlineApp/missingChunks';
import { colors } from '@/shared/theme';

const PAGE_CSS = `
  @font-face { font-family: Inter; font-weight: 100 900; font-display: swap; src: url("${interUrl}"); }
  html { background: ${colors.background}; color-scheme: dark; }
  * { scrollbar-width: thin; scrollbar-color: ${colors.border} transparent; }
  svg { flex-shrink: 0; }
  :focus-visible { outline: 2px solid ${colors.text}; outline-offset: -2px; }
`;

watchBrowserBack();
reloadWhenChunksAreGone();

export function DeviceRoot({ children }) {
  return (
    <>
      <style>{PAGE_CSS}</style>
      {children}
    </>
  );
}
