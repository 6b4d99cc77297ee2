export { LoadAdvice } from './components/LoadAdvice';
export { LoadCounters } from './components/LoadCounters';
export { LogFields } from './components/LogFields';
export { useAmountOf } from './hooks/useAmountOf';
