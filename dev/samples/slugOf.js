import { foldText } from '@fourte/rules/basics/text';

export const slugOf = (title) => foldText(title).replace(/[^a-z0-9]+/g, '-');
