import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../../hooks/useStores';
import { withoutMarkdown } from '../../utils/assistant/answerText';
import type { ChatMessage } from '../../utils/assistant/chatMessage';
import { List } from '../ui/List';
import { AnswerBubble } from './AnswerBubble';
import { QuestionBubble } from './QuestionBubble';

/** The list follows a growing answer, unless the pilgrim has scrolled back to read. */
const FOLLOW_THE_END = { autoscrollToBottomThreshold: 0.3, animateAutoScrollToBottom: false };

function unfinishedAnswer(text: string): ChatMessage {
  return { id: 'arriving', role: 'assistant', text, status: 'pending', createdAt: 0 };
}

export function Conversation() {
  const { chat } = useStores();
  const messages = useStore(chat, (state) => state.messages);
  const arriving = useStore(chat, (state) => state.arriving);
  const failure = useStore(chat, (state) => state.failure);
  const list = useRef<FlashListRef<ChatMessage>>(null);

  const answering = arriving !== null;
  useEffect(() => {
    if (answering) list.current?.scrollToEnd({ animated: false });
  }, [answering]);

  const renderMessage = useCallback<ListRenderItem<ChatMessage>>(
    ({ item, index }) =>
      item.role === 'user' ? (
        <QuestionBubble question={item} failure={item === messages.at(-1) ? failure : null} />
      ) : (
        <AnswerBubble
          answer={item}
          question={messages[index - 1]?.text ?? ''}
          latest={item === messages.at(-1)}
        />
      ),
    [failure, messages],
  );

  return (
    <List
      ref={list}
      data={answering ? [...messages, unfinishedAnswer(withoutMarkdown(arriving))] : messages}
      renderItem={renderMessage}
      keyExtractor={({ id }) => id}
      getItemType={({ role }) => role}
      initialScrollIndex={messages.length - 1}
      maintainVisibleContentPosition={FOLLOW_THE_END}
    />
  );
}
