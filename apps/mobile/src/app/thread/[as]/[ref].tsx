export { ThreadScreen as default } from '@/screens/thread';
