import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { create } from 'zustand';

import { radius, space, themedStyles } from '@/theme';

import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

/** The question outlives its answer, so that its words stay while the dialog fades. */
const useQuestion = create<{ question?: Question; resolve?: (agreed: boolean) => void }>(() => ({}));

function answer(agreed: boolean): void {
  useQuestion.getState().resolve?.(agreed);
  useQuestion.setState({ resolve: undefined });
}

/** Asks in a dialog. Closing it, or asking something else, answers no. */
export function confirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => useQuestion.setState({ question, resolve }));
}

export function ConfirmHost() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { question, resolve } = useQuestion();
  if (!question) return null;

  return (
    <Overlay
      visible={resolve !== undefined}
      label={question.title}
      placement="center"
      onClose={() => answer(false)}
    >
      <ScrollView alwaysBounceVertical={false} style={styles.dialog} contentContainerStyle={styles.content}>
        <Text role="heading" variant="heading">
          {question.title}
        </Text>
        <Text tone="textSecondary">{question.message}</Text>
        <View style={styles.actions}>
          <Button
            variant="secondary"
            label={question.cancelLabel ?? t('common.cancel')}
            onPress={() => answer(false)}
            style={styles.action}
          />
          <Button
            variant={question.destructive ? 'danger' : 'primary'}
            label={question.confirmLabel}
            onPress={() => answer(true)}
            style={styles.action}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  dialog: {
    flexGrow: 0,
    marginHorizontal: space.xxl,
    marginBottom: space.huge,
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
  },
  content: { gap: space.sm, padding: space.xl },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingTop: space.md },
  action: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
