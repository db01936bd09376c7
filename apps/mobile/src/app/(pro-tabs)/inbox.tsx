export { ThreadsScreen as default } from '@/screens/threads';
