export { listClientBookings } from './of-client';
export { checkIn, quoteCommand, runCommand } from './outcomes';
export { answerAppointmentForm, listClientForms, listPaperwork, setIdChecked } from './paperwork';
export { getAppointment } from './read';
export { addAppointment, getFreeTimes, moveAppointment } from './schedule';
