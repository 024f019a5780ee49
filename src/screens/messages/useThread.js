/** @import { Message, Reservation } from '../../shared/rules/types.js' */
/** @import { Unsent } from '../../redux/slices/messages.js' */
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { writeMessage } from '../../redux/actions/messages.js';
import { useNow } from '../../redux/hooks/useNow.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks/useStore.js';
import { selectOnline, selectThread } from '../../redux/selectors.js';
import { messageDiscarded, messageQueued, repliesRead } from '../../redux/slices/saved.js';
import { useForeground } from '../../shared/hooks/useForeground.js';
import { LIMITS, MINUTE, SECOND } from '../../shared/rules/limits.js';
import { isRelayOpen } from '../../shared/rules/relay.js';

/**
 * @typedef {Pick<Message, 'id' | 'from' | 'text' | 'at'> & { state: Message['state'] | 'WAITING' | 'LIMITED', unsent?: Unsent }} Line
 * @typedef {ReturnType<typeof useThread>} ThreadView
 */

/**
 * Why no more can be written.
 * @param {Reservation} ride
 * @param {number} written
 * @param {number} now
 */
function obstacleOf(ride, written, now) {
  if (!isRelayOpen(ride, now)) return 'THREAD_CLOSED';
  if (!ride.relay.takesMessages) return 'MESSAGES_UNAVAILABLE';
  return written >= LIMITS.messagesPerRide ? 'TOO_MANY_MESSAGES' : null;
}

/**
 * A ride's messages, followed by those that the API does not have yet. Showing them counts as reading them.
 * @param {Reservation} ride
 */
export function useThread(ride) {
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectOnline);
  const now = useNow(5 * SECOND);
  const { messages, read } = useAppSelector((state) => selectThread(state, ride.id));
  const outbox = useAppSelector((state) => state.saved.outbox);
  const foreground = useForeground();
  const looking = useIsFocused() && foreground;

  const lastReply = messages.filter(({ from }) => from === 'CHAUFFEUR').at(-1);
  const upTo = lastReply?.number ?? 0;
  useEffect(() => {
    if (looking && upTo > read) dispatch(repliesRead({ rideId: ride.id, upTo }));
  }, [dispatch, ride.id, looking, upTo, read]);

  const lately = messages.filter(({ from, at }) => from === 'RIDER' && Date.parse(at) > now - MINUTE);
  const sending = lately.length >= LIMITS.messagesPerMinute ? 'LIMITED' : 'SENDING';
  const waiting = online ? sending : 'WAITING';
  /** @type {Line[]} */
  const lines = [
    ...messages,
    ...outbox
      .filter(({ rideId }) => rideId === ride.id)
      .map(
        (unsent) =>
          /** @type {const} */ ({
            ...unsent,
            from: 'RIDER',
            state: unsent.refusal ? 'FAILED' : waiting,
            unsent,
          }),
      ),
  ];
  const written = lines.filter(({ from }) => from === 'RIDER').length;

  const obstacle = obstacleOf(ride, written, now);
  const send = (/** @type {string} */ text) => dispatch(writeMessage(ride.id, text, now));

  /**
   * A message that dispatch refused stays in the thread as it is, and its words go again as a new one.
   * @param {Line} line
   */
  function retryFor(line) {
    const { state, text, unsent } = line;
    if (obstacle || state !== 'FAILED') return undefined;
    if (unsent) return () => dispatch(messageQueued(unsent));
    const latest = lines.filter((other) => other.from === 'RIDER' && other.text === text).at(-1);
    return latest === line ? () => send(text) : undefined;
  }

  return {
    lines,
    written,
    lastReply,
    /** The ride tells of a reply that the phone does not hold. */
    missing: ride.relay.lastReply > upTo,
    online,
    obstacle,
    send,
    retryFor,
    discard: (/** @type {Line} */ { id }) => dispatch(messageDiscarded(id)),
  };
}
