/** For the web. Together these tell which release a tab runs; any one of them can outlast a release. */
export const runningScripts = () =>
  [...document.querySelectorAll('script[src^="/_expo/"]')].map((script) =>
    script.getAttribute('src'),
  );
