import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { IconButton, Row, Text, useRunAction } from '../../components';
import { useDraft } from '../../hooks/useDraft';
import { useServices } from '../../hooks/useServices';
import { useSocketEmit } from '../../hooks/useSocket';
import { useStyles, useTheme } from '../../theme';

const MAX_MESSAGE_LENGTH = 4000;
const TYPING_INTERVAL_MS = 3000;
const MAX_LINE_COUNT = 5;

function useComposer(conversationId, onSend) {
  const { clock } = useServices();
  const { draft: text = '', saveDraft, clearDraft } = useDraft(`chat/${conversationId}`);
  const runAction = useRunAction();
  const emit = useSocketEmit();
  const lastTypingTime = useRef(0);

  function changeText(nextText) {
    saveDraft(nextText);
    if (clock.getTime() - lastTypingTime.current < TYPING_INTERVAL_MS) return;
    lastTypingTime.current = clock.getTime();
    emit('typing', { conversation_id: conversationId });
  }

  async function send() {
    clearDraft();
    lastTypingTime.current = 0;
    const isQueued = await runAction(() => onSend(text.trim()));
    if (!isQueued) saveDraft(text);
  }

  return { text, changeText, send, isTooLong: text.length > MAX_MESSAGE_LENGTH };
}

/** @param {{ conversationId: string, onSend: (text: string) => Promise<unknown> }} props */
export function Composer({ conversationId, onSend }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles(createStyles);
  const { text, changeText, send, isTooLong } = useComposer(conversationId, onSend);

  return (
    <>
      {isTooLong && (
        <Text role="alert" variant="caption" color="danger">
          {t('chat.tooLong', { max: MAX_MESSAGE_LENGTH })}
        </Text>
      )}
      <Row align="flex-end">
        <TextInput
          multiline
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          value={text}
          onChangeText={changeText}
          style={[styles.input, text === '' && styles.emptyInput]}
        />
        <IconButton
          variant="filled"
          icon="arrow-up"
          label={t('chat.send')}
          isDisabled={text.trim() === '' || isTooLong}
          onPress={send}
        />
      </Row>
    </>
  );
}

const createStyles = ({ colors, radius, size, spacing, typography }) => ({
  input: {
    ...typography.body,
    flex: 1,
    minHeight: size.minTouchTarget,
    maxHeight: typography.body.lineHeight * MAX_LINE_COUNT + spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // On iOS, a multiline input keeps its height when its text is cleared.
  emptyInput: { height: size.minTouchTarget },
});
