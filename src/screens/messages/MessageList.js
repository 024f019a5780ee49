/** @import { Reservation } from '../../shared/rules/types.js' */
/** @import { ThreadView } from './useThread.js' */
import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState.js';
import { LiveRegion } from '../../components/LiveRegion.js';
import { Pending } from '../../components/Pending.js';
import { Text } from '../../components/Text.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { LIMITS } from '../../shared/rules/limits.js';
import { capitalised, formatInstant } from '../../shared/text/format.js';
import { layout, space } from '../../shared/theme.js';
import { Bubble } from './Bubble.js';
import { withRideEvents } from './rideEvents.js';

const STATED_LIMITS = {
  length: LIMITS.messageLength,
  perMinute: LIMITS.messagesPerMinute,
  perRide: LIMITS.messagesPerRide,
};

/** @param {{ children: string }} props */
const Aside = ({ children }) => (
  <Text variant="small" tone="muted" centred style={styles.aside}>
    {children}
  </Text>
);

/**
 * The thread, kept scrolled to its newest message.
 * @param {{ ride: Reservation, thread: ThreadView }} props
 */
export function MessageList({ ride, thread }) {
  const { relay, pickupTimezone } = ride;
  const locale = useLocale();
  const { t } = locale;
  const list = useRef(/** @type {ScrollView | null} */ (null));
  const showNewest = () => list.current?.scrollToEnd({ animated: false });
  const { missing, obstacle } = thread;
  const lines = withRideEvents(locale, ride, thread.lines);
  const days = lines.map(({ at }) => capitalised(formatInstant(locale, at, pickupTimezone, 'day')));

  return (
    <ScrollView
      ref={list}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={showNewest}
      onLayout={showNewest}
      style={layout.fill}
      contentContainerStyle={[layout.gutters, styles.content]}
    >
      {lines.length === 0 && !missing && (
        <EmptyState icon="chatbubble-outline" title={t('messages.empty')} hint={t('messages.emptyHint')} />
      )}
      <Aside>{t('messages.limits', STATED_LIMITS)}</Aside>
      {relay.until && !obstacle && ride.status === 'COMPLETED' && (
        <Aside>
          {t('messages.openUntil', {
            time: formatInstant(locale, relay.until, pickupTimezone, 'dayAndClock'),
          })}
        </Aside>
      )}
      <LiveRegion role="log" message={thread.lastReply?.text ?? ''} style={layout.stack}>
        {lines.flatMap((line, index) => [
          days[index] !== days[index - 1] && <Aside key={`day-${line.id}`}>{days[index]}</Aside>,
          'news' in line ? (
            <Text key={line.id} variant="small" tone="accent" centred>
              {line.news}
            </Text>
          ) : (
            <Bubble
              key={line.id}
              line={line}
              time={formatInstant(locale, line.at, pickupTimezone, 'clock')}
              onRetry={thread.retryFor(line)}
              onDiscard={() => thread.discard(line)}
            />
          ),
        ])}
      </LiveRegion>
      {missing && <Pending error={thread.online ? undefined : { code: 'OFFLINE' }} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingVertical: space.md },
  aside: { paddingVertical: space.sm },
});
