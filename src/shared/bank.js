/** @import { Verification } from './rules/types.js' */

/**
 * @typedef {{ type: 'nonce', nonce: string, spareNonce?: string, bin?: string, deviceData?: string }} TypedCard
 *   A nonce is good once, so the form makes a spare for the bank's check.
 * @typedef {{ type: 'verified', nonce: string, deviceData?: string } | { type: 'failed' | 'cancelled' | 'unavailable' }} BankAnswer
 * @typedef {TypedCard | BankAnswer} PageMessage
 * @typedef {(verification: Verification) => Promise<BankAnswer>} AskBank Opens the sheet for 3-D Secure, and resolves as it closes.
 */

export {};
