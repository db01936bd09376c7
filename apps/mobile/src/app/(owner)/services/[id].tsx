export { ServiceScreen as default } from '@/screens/service';
