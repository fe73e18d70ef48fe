import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import type { SavedReply } from '@galet/contract/api';
import { Button } from '../../../src/components/common/Button';
import { RowGroup } from '../../../src/components/common/Card';
import { Column, Row } from '../../../src/components/common/Layout';
import { ListRow } from '../../../src/components/common/ListRow';
import { RemoteView } from '../../../src/components/common/RemoteView';
import { SearchBar } from '../../../src/components/common/SearchBar';
import { Segmented } from '../../../src/components/common/Segmented';
import { Sheet } from '../../../src/components/common/Sheet';
import { Text } from '../../../src/components/common/Text';
import { matchesSearch } from '../../../src/utils/choices';
import { useLanguageChoices } from '../../hooks/useLanguageChoices';
import { useSavedReplies, type ReplyText } from '../../hooks/useSavedReplies';
import { useWords } from '../../hooks/useWords';
import { NewReplySheet } from './NewReplySheet';
import { RemoveReplySheet } from './RemoveReplySheet';

interface Props {
  /** The customer's language, and what the agent has typed so far. */
  start: ReplyText;
  onPick(text: string): void;
  onClose(): void;
}

function ReplyRow(props: {
  reply: SavedReply;
  onPress(): void;
  onRemove(): void;
}): ReactNode {
  const t = useWords();
  const { title, text } = props.reply;
  return (
    <Row gap="none">
      <Column fill>
        <ListRow title={title} trailing={null} onPress={props.onPress}>
          <Text variant="small" color="secondary" numberOfLines={2}>
            {text}
          </Text>
        </ListRow>
      </Column>
      <Button
        label={t('remove')}
        accessibilityLabel={t('removeNamed', { name: title })}
        variant="dangerQuiet"
        onPress={props.onRemove}
      />
    </Row>
  );
}

export function SavedRepliesSheet({
  start,
  onPick,
  onClose,
}: Props): ReactNode {
  const t = useWords();
  const replies = useSavedReplies();
  const languages = useLanguageChoices();
  const [language, setLanguage] = useState(start.language);
  const [search, setSearch] = useState('');
  const [adding, setAdding] = useState(false);
  const [removing, setRemoving] = useState<SavedReply | null>(null);
  const found = replies.data?.items.filter(
    reply =>
      reply.language === language &&
      matchesSearch(reply.title + reply.text, search),
  );

  if (removing) {
    return (
      <RemoveReplySheet reply={removing} onClose={() => setRemoving(null)} />
    );
  }
  if (adding) {
    return (
      <NewReplySheet
        start={{ ...start, language }}
        onSaved={reply => setLanguage(reply.language)}
        onClose={() => setAdding(false)}
      />
    );
  }
  return (
    <Sheet
      title={t('replies.title')}
      onClose={onClose}
      header={
        <Row>
          <Column fill>
            <SearchBar
              label={t('translation:common.search')}
              value={search}
              onChange={setSearch}
            />
          </Column>
          <Segmented
            label={t('translation:profile.language')}
            choices={languages}
            value={language}
            onChange={setLanguage}
          />
        </Row>
      }
      footer={
        <Button
          label={t('replies.new')}
          icon={Plus}
          variant="secondary"
          onPress={() => setAdding(true)}
        />
      }
    >
      <RemoteView remote={{ ...replies, data: found }}>
        {items =>
          items.length === 0 ? (
            <Text color="secondary" align="center">
              {t(search ? 'translation:common.noMatch' : 'replies.empty')}
            </Text>
          ) : (
            <RowGroup>
              {items.map(reply => (
                <ReplyRow
                  key={reply.id}
                  reply={reply}
                  onRemove={() => setRemoving(reply)}
                  onPress={() => {
                    onPick(reply.text);
                    onClose();
                  }}
                />
              ))}
            </RowGroup>
          )
        }
      </RemoteView>
    </Sheet>
  );
}
