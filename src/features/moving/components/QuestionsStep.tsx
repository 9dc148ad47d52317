import {useTranslation} from 'react-i18next';
import {CheckRow, Notice, Page, RowGroup, Stack, Text} from '@/ui';
import {questionText} from '../wording';
import type {StepProps} from './step';

/** Nothing is ticked beforehand: a wrong guess here would misread a whole column. */
export function QuestionsStep({frame, flow, stage}: StepProps<'questions'>) {
  const {t} = useTranslation();
  const {questions, answers} = stage;
  const unanswered = questions.some(({id}) => !answers[id]);
  return (
    <Page
      {...frame}
      action={{
        label: t('common.next'),
        icon: 'arrow-right',
        disabled: unanswered,
        onPress: () => flow.read.run(answers),
      }}>
      {flow.trouble ? (
        <Notice tone="danger" message={flow.trouble} />
      ) : (
        <Notice icon="help-circle-outline" message={t('moving.layout.asking')} />
      )}
      {questions.map(question => (
        <Stack key={question.id} gap="sm">
          <Text variant="large" weight="medium">
            {questionText(question)}
          </Text>
          <RowGroup>
            {question.choices.map(choice => (
              <CheckRow
                key={choice}
                single
                title={t(`moving.choices.${choice}`)}
                checked={answers[question.id] === choice}
                onChange={() => flow.goTo({...stage, answers: {...answers, [question.id]: choice}})}
              />
            ))}
          </RowGroup>
        </Stack>
      ))}
    </Page>
  );
}
