// The stores' reviewers read no mail, so one address can have a fixed code. Only an account that this code made opens with it.
/** @import { Context } from '../../context.js' */
/** @import { Rider } from './riders.js' */

/**
 * The code that signs this address in, if it is not to be mailed one.
 * @param {Context} context
 * @param {string} email
 * @param {Rider | undefined} rider Who has the address now.
 */
export function fixedCodeFor({ settings: { storeReview }, log }, email, rider) {
  if (!storeReview || email !== storeReview.email) return null;
  if (!rider || rider.isForReview) return storeReview.code;
  log.warn("STORE_REVIEW_EMAIL is a rider's address, so its fixed code is not used");
  return null;
}
