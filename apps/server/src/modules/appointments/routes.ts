export { listClientBookings } from './of-client';
export { checkIn, quoteCommand, runCommand } from './outcomes';
export { getAppointment } from './read';
export { addAppointment, getFreeTimes, moveAppointment } from './schedule';
