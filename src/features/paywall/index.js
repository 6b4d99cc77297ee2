export { usePlanUpkeep } from './hooks/usePlanUpkeep';
export { useProducts } from './hooks/useProducts';
