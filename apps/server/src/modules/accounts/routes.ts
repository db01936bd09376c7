export { requestCode, verifyCode } from './codes';
export {
  addPasskey,
  beginPasskey,
  beginPasskeySignIn,
  listPasskeys,
  removePasskey,
  signInWithPasskey,
} from './passkeys';
export { getMe } from './profile';
export { signOut } from './sessions';
