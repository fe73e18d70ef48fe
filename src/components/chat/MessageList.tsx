import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Outbox } from '../../hooks/chat/useOutbox';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { useReducedMotion } from '../../hooks/common/useReducedMotion';
import { spacing } from '../../theme/tokens';
import {
  dayOpeners,
  type Message,
  type Outgoing,
  type Written,
} from '../../utils/chat';
import { DayHeading } from '../common/DayHeading';
import { Column, Row } from '../common/Layout';
import type { Voice } from './Bubble';
import { OutgoingBubble } from './OutgoingBubble';

interface Props<Item extends Message, Body extends Written> {
  /** Oldest first. */
  messages: readonly Item[];
  /** Absent from a conversation that is only read. */
  outbox?: Outbox<Body>;
  /** Whether the other side wrote it. */
  isReply?(message: Item): boolean;
  renderMessage(message: Item): ReactNode;
  outgoingVoice?(body: Body): Voice;
  today?: string;
  /** Above the oldest message. */
  before?: ReactNode;
}

/** Within this share of a screen from its end, the list follows new messages. */
const FOLLOW_WITHIN = 0.3;

export function MessageList<Item extends Message, Body extends Written>(
  props: Props<Item, Body>,
): ReactNode {
  const {
    messages,
    outbox,
    isReply = () => false,
    outgoingVoice = () => 'ours',
  } = props;
  const { t } = useTranslation();
  const animated = !useReducedMotion();
  const list = useRef<FlashListRef<Item | Outgoing<Body>>>(null);
  const days = useMemo(() => dayOpeners(messages), [messages]);
  useAnnouncement(messages.filter(isReply).at(-1)?.text ?? '');

  useEffect(() => {
    if (outbox?.sendingId) {
      list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
  }, [outbox?.sendingId]);

  return (
    <FlashList
      ref={list}
      role="group"
      aria-label={t('chat.messages')}
      tabIndex={0}
      data={[...messages, ...(outbox?.outgoing ?? [])]}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{
        startRenderingFromBottom: true,
        autoscrollToBottomThreshold: FOLLOW_WITHIN,
        animateAutoScrollToBottom: animated,
      }}
      ListHeaderComponent={<Column>{props.before}</Column>}
      renderItem={({ item }) => {
        const day = days.get(item.id);
        return (
          <Column gap="xs" style={styles.entry}>
            {day && (
              <Row justify="center" style={styles.day}>
                <DayHeading day={day} today={props.today} />
              </Row>
            )}
            {'body' in item
              ? outbox && (
                  <OutgoingBubble
                    message={item}
                    voice={outgoingVoice(item.body)}
                    outbox={outbox}
                  />
                )
              : props.renderMessage(item)}
          </Column>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
  entry: { paddingBottom: spacing.md },
  day: { paddingTop: spacing.md },
});
