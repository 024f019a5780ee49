/** @import { Context } from '../../context.js' */
/** @import { TopicName } from '../mail/outbox.js' */
/** @import { Facts } from '../notices/topic.js' */
/** @import { Ride } from './record.js' */
import { noticesOn } from '../mail/outbox.js';

/**
 * @param {Context['topics']} topics
 * @param {TopicName} topic
 * @param {Ride} ride
 * @param {Facts & { at: number }} facts
 */
export const noticesAbout = (topics, topic, { id, userId, status }, facts) =>
  noticesOn(topics[topic], { recipient: userId, topic, rideId: id, facts: { status, ...facts } });

/**
 * What the rider is told of a change.
 * @param {Context['topics']} topics
 * @param {Ride | null} before Null for a new ride.
 * @param {Ride} after
 * @param {number} now
 */
export const noticesAfter = (topics, before, after, now) =>
  /** @type {TopicName[]} */ (Object.keys(topics)).flatMap((name) => {
    const { when, whenBooked } = topics[name];
    const events = before ? when?.(before, after, now) : whenBooked?.(after);
    return (events === true ? [{}] : events || []).flatMap((facts) =>
      noticesAbout(topics, name, after, { ...facts, at: now }),
    );
  });
