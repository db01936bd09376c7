export { SendDesignScreen as default } from '@/screens/send-design';
