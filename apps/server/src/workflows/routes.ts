export { createBusiness } from './create-business';
export { deleteAccount, previewDeletion } from './delete-account';
export { mergeClients, previewMerge } from './merge-clients';
export { unlinkClient } from './unlink-client';
export { updateMe } from './update-profile';
