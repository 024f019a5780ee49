import { cancel, complete, keep } from './endings.js';
import { approveCharge, approveExtras, correctExtras } from './extras.js';
import { refund, repaid, waiveFee, writeOff } from './givingBack.js';

/** @type {Record<string, import('./act.js').Act | undefined>} Everything that the desk can do to a ride, by the last part of its address. */
export const ACTS = {
  'approve-extras': approveExtras,
  'approve-charge': approveCharge,
  'correct-extras': correctExtras,
  refund,
  'waive-fee': waiveFee,
  'write-off': writeOff,
  repaid,
  keep,
  cancel,
  complete,
};
