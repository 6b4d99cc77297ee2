import { Section } from '@/shared/components/layout/Section';
import { useConversations } from '../hooks/useConversations';
import { ConversationRow } from './ConversationRow';

const SHOWN = 3;

export function RecentConversations() {
  const { items } = useConversations();
  if (items.length === 0) return null;
  return (
    <Section title="Recent messages">
      {items.slice(0, SHOWN).map((conversation) => (
        <ConversationRow key={conversation.id} conversation={conversation} />
      ))}
    </Section>
  );
}
