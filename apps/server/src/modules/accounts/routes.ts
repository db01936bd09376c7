export { requestCode, verifyCode } from './codes';
export { getMe } from './profile';
export { signOut } from './sessions';
