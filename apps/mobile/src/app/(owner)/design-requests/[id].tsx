export { DesignRequestScreen as default } from '@/screens/design-request';
