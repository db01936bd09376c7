export { FormBuilderScreen as default } from '@/screens/form-builder';
