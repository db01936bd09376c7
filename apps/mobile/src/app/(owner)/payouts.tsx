export { PayoutsScreen as default } from '@/screens/payouts';
