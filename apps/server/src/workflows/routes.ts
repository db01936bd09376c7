export { mergeClients, previewMerge } from './merge-clients';
export { unlinkClient } from './unlink-client';
export { updateMe } from './update-profile';
