export { getBusiness, getPolicy, setBusinessPhoto, updatePolicy } from './business';
export { addService, editService, listServices, removeService } from './services';
