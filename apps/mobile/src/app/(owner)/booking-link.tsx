export { BookingLinkScreen as default } from '@/screens/booking-link';
