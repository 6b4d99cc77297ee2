export { createMediaFolder as createSampleMedia } from '@fourte/server/services/mediaFolder';
