export { LegalScreen } from './LegalScreen';
export { PaywallScreen } from './PaywallScreen';
