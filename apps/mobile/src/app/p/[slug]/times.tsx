export { PickTimeScreen as default } from '@/screens/pick-time';
