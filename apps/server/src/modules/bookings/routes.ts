export { checkout } from './checkout';
export { getAvailability, getOffer } from './offer';
