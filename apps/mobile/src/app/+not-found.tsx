export { NotFound as default } from '@/screens/shell/dead-ends';
