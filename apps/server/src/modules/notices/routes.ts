export { confirmReminders, listReminders } from './reminders';
