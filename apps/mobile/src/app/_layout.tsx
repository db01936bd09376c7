export { Shell as default } from '@/screens/shell';
export { Crashed as ErrorBoundary } from '@/screens/shell/crashed';
