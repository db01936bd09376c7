export { PoliciesScreen as default } from '@/screens/policies';
