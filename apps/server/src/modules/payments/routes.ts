export { listPayouts, startPayoutSetup, syncPayoutSetup } from './payout-account';
