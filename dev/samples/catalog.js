export const sampleCatalog = () => ({ moves: [], classes: [], programs: [] });
