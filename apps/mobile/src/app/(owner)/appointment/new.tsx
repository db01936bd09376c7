export { NewAppointmentScreen as default } from '@/screens/new-appointment';
