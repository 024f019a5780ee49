import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { domainToASCII } from 'node:url';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { fileUnder } from './store.js';

/**
 * @import { AddressInfo } from 'node:net'
 * @import { FastifyInstance } from 'fastify'
 * @import { Attachment } from 'postal-mime'
 * @import { SMTPServerDataStream, SMTPServerSession } from 'smtp-server'
 * @import { Table } from './store.js'
 * @import { Context } from './types.js'
 */

/**
 * @typedef {object} Mail
 * @property {string} to
 * @property {string} subject
 * @property {string} text
 * @property {string | null} html
 * @property {string | null} messageId
 * @property {ReturnType<typeof toAttachment>[]} attachments
 */

const TRY_AGAIN_LATER = 451;

/**
 * An international domain has two spellings, and one inbox.
 * @param {string} address
 */
const inboxOf = (address) =>
  address.toLowerCase().replace(/[^@]+$/, (domain) => domainToASCII(domain) || domain);

/**
 * Text is kept as it is, and anything else in base64.
 * @param {Attachment} attachment
 */
const toAttachment = ({ filename, mimeType, content }) => ({
  filename,
  contentType: mimeType,
  content: Buffer.from(/** @type {ArrayBuffer} */ (content)).toString(
    /^text\/|\/ics$/.test(mimeType) ? 'utf8' : 'base64',
  ),
});

/**
 * An SMTP server that keeps what it is sent. Resolves to its port.
 * @param {FastifyInstance} app
 * @param {Context} context
 * @param {{ host: string, onMail?: (mail: Mail) => void }} options
 */
export async function serveMail(app, { store, faults }, { host, onMail }) {
  /** @type {Table<Mail>} */
  const mails = store.table('mail');
  /** @type {Map<string, Mail[]>} */
  const inboxes = new Map();
  /** @param {Mail} mail */
  const deliver = (mail) => fileUnder(inboxes, inboxOf(mail.to), mail);
  for (const mail of mails.values()) deliver(mail);

  /**
   * @param {SMTPServerDataStream} stream
   * @param {SMTPServerSession} session
   */
  async function receive(stream, session) {
    const recipients = session.envelope.rcptTo;
    const parsed = await PostalMime.parse(await buffer(stream));
    const { subject = '', text = '', html = null, messageId = null } = parsed;
    const attachments = parsed.attachments.map(toAttachment);
    const fault = await faults.strike('smtp');
    if (fault?.mode === 'refuse') {
      throw Object.assign(new Error('Refused'), { responseCode: fault.status ?? TRY_AGAIN_LATER });
    }
    for (const { address } of recipients) {
      const mail = mails.set(randomUUID(), { to: address, subject, text, html, messageId, attachments });
      deliver(mail);
      onMail?.(mail);
    }
    if (fault?.mode === 'lose') [...smtp.connections].find(({ id }) => id === session.id)?.close();
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (stream, session, done) => void receive(stream, session).then(() => done(), done),
  });
  // A client that hangs up in mid-message is reported here, and harms nobody else.
  smtp.on('error', () => {});
  const listener = smtp.listen(0, host);
  await once(listener, 'listening');
  app.addHook('onClose', (_app, done) => smtp.close(done));

  app.get('/mail', async (request) => {
    const { to } = /** @type {{ to?: string }} */ (request.query);
    return to === undefined ? [...mails.values()] : (inboxes.get(inboxOf(String(to))) ?? []);
  });

  return /** @type {AddressInfo} */ (listener.address()).port;
}
