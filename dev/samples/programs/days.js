export const day = (title, ...classIds) => ({ title, restDay: false, classIds, versions: null });

export const byEquipment = (title, none, bands, dumbbells) => ({
  ...day(title),
  versions: { none, bands, dumbbells },
});

export const REST = { ...day('Rest'), restDay: true };
