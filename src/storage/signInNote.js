let note = {};

/**
 * Where a guest is in signing in with a code: `{email, hasCode}`. It isn't part of the screen's address,
 * which would leave her email in the browser's history. The browser's twin outlasts a reload.
 */
export const signInNote = {
  read: () => note,
  write(next) {
    note = next;
  },
  clear: () => signInNote.write({}),
};
