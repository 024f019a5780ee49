import nodemailer from 'nodemailer';
import addressesIn from 'nodemailer/lib/addressparser/index.js';
import { coded, Problem } from '../platform/problem.js';

/**
 * @typedef {ReturnType<typeof createMailer>} Mailer
 * @typedef {{ to: string, subject: string, text: string, html?: string, replyTo?: string, id?: string,
 *   calendar?: { method: string, content: string } }} Message A repeat has the same `id`, by which mail programs drop it.
 */

const TIMEOUT_MS = 8000;

/** @param {import('../platform/settings/read.js').Settings} settings */
export function createMailer({ mail, production }) {
  const url = new URL(mail.url);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, String(TIMEOUT_MS));
  }
  if (production) url.searchParams.set('requireTLS', 'true');
  const transport = nodemailer.createTransport(url.href, { from: mail.from });
  const sender = addressesIn(mail.from, { flatten: true })[0]?.address ?? '';

  /** @param {Message} message */
  async function send({ id, calendar, ...message }) {
    const messageId = id && `<${id}@${sender.split('@')[1]}>`;
    const icalEvent = calendar && { ...calendar, filename: 'ride.ics' };
    await transport.sendMail({ ...message, messageId, icalEvent }).catch((error) => {
      // A 5xx anywhere else is about this server's own login or sender, which can be mended.
      const isFinal = error.responseCode >= 500 && (error.command === 'RCPT TO' || error.command === 'DATA');
      throw isFinal
        ? new Problem('EMAIL_REFUSED', { field: 'email' }, coded(error.responseCode))
        : new Problem('MAIL_UNAVAILABLE', {}, error);
    });
  }

  return { sender, send };
}
