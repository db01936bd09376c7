export { ClientTabs as default } from '@/screens/shell/layouts';
