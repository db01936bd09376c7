export { CompleteScreen as default } from '@/screens/complete';
