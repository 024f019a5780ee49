/** @import { Locale } from '../../../src/shared/text/locale.js' */
/** @import { Context } from '../../context.js' */
/** @import { Message } from '../../services/mailer.js' */
/** @import { Words } from '../notices/topic.js' */
/** @import { Content } from './compose.js' */
import { compose } from './compose.js';

/** @typedef {Omit<Message, 'subject' | 'text' | 'html'> & Pick<Content, 'sections' | 'footer'> & { locale: Locale, words: Words }} Email */

/**
 * The one way to the mail server. Only the outbox calls it, but for a code: that must not be stored, and
 * whoever asked for it waits to hear whether it went.
 * @param {Context} context
 * @param {Email} email
 */
export const sendEmail = ({ mailer }, { locale: { language }, words, sections, footer, ...envelope }) =>
  mailer.send({
    ...envelope,
    ...compose({
      language,
      subject: words.title,
      paragraphs: words.inEmail ?? words.sentences,
      sections,
      footer,
    }),
  });
