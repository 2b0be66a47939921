export { createProfile, deleteAccount } from './handlers/account';
export { serverTime } from './handlers/clock';
export {
  blockUser,
  listConnections,
  requestConnection,
  respondConnection,
  unblockUser,
} from './handlers/connections';
export {
  getMailbox,
  getTrail,
  listCorrespondents,
} from './handlers/letter-lists';
export { minuteJob } from './handlers/minute-job';
export { openLetter } from './handlers/open-letter';
export { reportUser } from './handlers/report-user';
export { sendLetter } from './handlers/send-letter';
export { requestCode, verifyCode } from './handlers/sign-in';
