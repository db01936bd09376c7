export { ClientScreen as default } from '@/screens/client';
