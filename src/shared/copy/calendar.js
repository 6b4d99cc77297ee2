export const calendarCopy = {
  added: {
    saved: 'It’s in your calendar.',
    downloaded: 'Open the downloaded file to add the class to your calendar.',
  },
  denied: 'Fourte needs your permission to add to your calendar. You can allow it in Settings.',
};
