export { getClient } from './detail';
export { keepApart, listDuplicates } from './duplicates';
export { listClients, listClientsWithNotes } from './list';
export { removeNote, saveNote } from './notes';
export { addClient, editClient } from './records';
