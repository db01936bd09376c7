export { getBusiness, getPolicy, setBusinessPhoto, updateBusiness, updatePolicy } from './business';
export { addService, editService, listServices, removeService } from './services';
