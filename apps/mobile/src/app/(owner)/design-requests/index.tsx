export { DesignRequestsScreen as default } from '@/screens/design-requests';
