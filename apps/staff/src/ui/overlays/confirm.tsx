import { t } from '@lingui/core/macro';
import { Alert } from 'react-native';

export interface Question {
  title: string;
  message?: string;
  /** The verb, such as "Delete", rather than "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

/** Asks with the system's alert, which iOS can show over an open sheet. */
export const confirm = ({ title, message, confirmLabel, cancelLabel, danger }: Question) =>
  new Promise<boolean>((answer) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel ?? t`Cancel`, style: 'cancel', onPress: () => answer(false) },
        {
          text: confirmLabel,
          style: danger ? 'destructive' : 'default',
          onPress: () => answer(true),
        },
      ],
      { cancelable: true, onDismiss: () => answer(false) },
    );
  });

export const ConfirmHost = () => null;
