export { ProTabs as default } from '@/screens/shell/layouts';
