export { listForms, removeForm, saveForm } from './templates';
