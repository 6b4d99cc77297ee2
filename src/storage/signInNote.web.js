const KEY = 'fourte.signInNote';

export const signInNote = {
  read: () => JSON.parse(sessionStorage.getItem(KEY)) ?? {},
  write: (note) => sessionStorage.setItem(KEY, JSON.stringify(note)),
  clear: () => sessionStorage.removeItem(KEY),
};
