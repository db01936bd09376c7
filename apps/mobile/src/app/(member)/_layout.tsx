export { PlainStack as default } from '@/screens/shell/layouts';
