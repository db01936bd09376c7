export { SentDesignScreen as default } from '@/screens/sent-design';
