export { AppointmentFormScreen as default } from '@/screens/fill-form';
