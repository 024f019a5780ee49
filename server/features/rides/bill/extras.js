// What dispatch's claims and the desk's figures make of each kind of extra. Claims are replayed by their
// sequence, so the order in which anything arrived plays no part.
/** @import { ExtraKind } from '../../../../src/shared/rules/types.js' */
/** @import { Bill, Claim, DeskLine, Part, Parts } from './record.js' */
import { EXTRA_KINDS } from '../../../../src/shared/rules/lines.js';
import { partsBy, totalOf } from './parts.js';

/**
 * @typedef {object} Extra
 * @property {ExtraKind} kind
 * @property {number} claim
 * @property {number} amount What stands.
 * @property {number} most The highest that the desk may set it.
 * @property {boolean} isInReview
 */

const MOST_CLAIMS = 50;

/**
 * What a claim counts for against the limit. What the desk gave back of it still does, or a refund would let
 * another claim through unseen.
 * @type {(claim: number, set?: DeskLine) => number}
 */
const countedOf = (claim, set) => (set ? Math.min(claim, set.amount + set.forgiven) : claim);

/**
 * Claims that come to more than the limit wait. What stood before stays meanwhile, and what is lowered
 * is lowered at once.
 * @param {Pick<Bill, 'claims' | 'desk'>} bill
 * @returns {Extra[]} The kinds that dispatch has named.
 */
export function extrasOf({ claims, desk }) {
  /** @type {Parts} */
  const claimed = {};
  /** @type {Parts} */
  let standing = {};
  /** @type {(unset: (kind: Part) => number) => typeof standing} */
  const cappedAt = (unset) =>
    partsBy((kind) => Math.min(claimed[kind] ?? 0, desk[kind]?.amount ?? unset(kind)), EXTRA_KINDS);
  for (const { amounts, limit } of claims) {
    Object.assign(claimed, amounts);
    const wanted = cappedAt(() => Infinity);
    const counted = partsBy((kind) => countedOf(claimed[kind] ?? 0, desk[kind]), EXTRA_KINDS);
    const isAccepted = totalOf(counted) <= limit || totalOf(wanted) <= totalOf(standing);
    standing = isAccepted ? wanted : cappedAt((kind) => standing[kind] ?? 0);
  }
  return EXTRA_KINDS.flatMap((kind) => {
    const [claim, amount, set] = [claimed[kind], standing[kind] ?? 0, desk[kind]];
    if (claim === undefined) return [];
    return {
      kind,
      claim,
      amount,
      most: set?.isFinal ? amount : Math.max(amount, claim - (set?.forgiven ?? 0)),
      isInReview: claim > amount && claim !== set?.claim && !set?.isFinal,
    };
  });
}

/** @type {(one: Claim, other?: Claim) => boolean} */
const isRestatedBy = (one, other) =>
  one.limit === other?.limit && EXTRA_KINDS.every((kind) => one.amounts[kind] === other.amounts[kind]);

/**
 * Dispatch may restate its extras, or run a meter, with every position. So the middle of a run of equal
 * claims goes, and the oldest of a long list are merged.
 * @param {Claim[]} claims
 * @param {Claim} claim
 */
export function claimsWith(claims, claim) {
  const kept = [...claims, claim]
    .sort((a, b) => a.sequence - b.sequence)
    .filter(
      (each, place, all) => !(isRestatedBy(each, all[place - 1]) && isRestatedBy(each, all[place + 1])),
    );
  if (kept.length <= MOST_CLAIMS) return kept;
  const [first, second, ...rest] = kept;
  return [{ ...second, amounts: { ...first.amounts, ...second.amounts } }, ...rest];
}
