export { createBusiness } from './create-business';
export { deleteAccount, previewDeletion } from './delete-account';
export { mergeClients, previewMerge } from './merge-clients';
export { removeClient } from './remove-client';
export { unlinkClient } from './unlink-client';
export { updateBusiness } from './update-business';
export { updateMe } from './update-profile';
