import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {field} from '@core/records';
import {Text} from '../basics/Text';
import {TextBox} from '../inputs/TextBox';
import {Sheet} from './Sheet';

interface Props {
  title: string;
  message?: string;
  children?: ReactNode;
  /** Names what will happen, such as "Delete Ravi Menon". */
  confirmLabel: string;
  danger?: boolean;
  askReason?: boolean;
  busy?: boolean;
  /** The sheet stays open until the caller closes it, so a failure loses no reason. */
  onConfirm(reason: string): unknown;
  onClose(): void;
}

function Question({title, message, children, confirmLabel, danger, askReason, busy, onConfirm, onClose}: Props) {
  const {t} = useTranslation();
  const [reason, setReason] = useState('');
  const [tried, setTried] = useState(false);
  const problem = askReason ? field.requiredText().safeParse(reason).error?.issues[0]?.message : undefined;
  const reasonBox = useRef<TextInput>(null);
  function askAgain() {
    setTried(true);
    // On a long sheet, this also brings the field and its error into sight.
    reasonBox.current?.focus();
  }
  const confirm = () => (problem ? askAgain() : onConfirm(reason.trim()));
  return (
    <Sheet
      title={title}
      onClose={onClose}
      holdOpen={reason !== ''}
      secondAction={{label: t('common.cancel'), onPress: onClose}}
      action={{label: confirmLabel, variant: danger ? 'danger' : 'primary', busy, onPress: confirm}}>
      {message ? <Text color="muted">{message}</Text> : null}
      {children}
      {askReason && (
        <TextBox
          ref={reasonBox}
          label={t('common.reason')}
          value={reason}
          onChangeText={setReason}
          onSubmitEditing={confirm}
          error={tried ? problem : undefined}
        />
      )}
    </Sheet>
  );
}

export function Confirmation({open = true, ...question}: Props & {open?: boolean}) {
  return open ? <Question {...question} /> : null;
}
