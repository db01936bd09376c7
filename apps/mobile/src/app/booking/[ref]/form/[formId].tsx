export { VisitFormScreen as default } from '@/screens/fill-form';
