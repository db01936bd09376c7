export { MoveAppointmentScreen as default } from '@/screens/move-appointment';
