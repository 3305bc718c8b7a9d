import { useLingui } from '@lingui/react/macro';
import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { IconButton, TextField } from '@/ui';
import { STAY_FOCUSED, typedCode } from './typed-code';

interface TypedEntryProps {
  onCode: (code: string) => void;
  /** Takes the focus, as when the camera has failed. */
  isOnlyWay: boolean;
}

export function TypedEntry({ onCode, isOnlyWay }: TypedEntryProps) {
  const { t } = useLingui();
  const input = useRef<TextInput>(null);
  const [text, setText] = useState('');

  useEffect(() => {
    if (isOnlyWay) input.current?.focus();
  }, [isOnlyWay]);

  function submit(typed: string) {
    const code = typedCode(typed);
    if (!code) return;
    setText('');
    onCode(code);
  }

  return (
    <TextField
      ref={input}
      label={t`Type the code`}
      icon="keyboard"
      value={text}
      onChange={setText}
      enterKeyHint="done"
      {...STAY_FOCUSED}
      onSubmitEditing={(event) => submit(event.nativeEvent.text)}
      trailing={
        <IconButton
          icon="arrow-right"
          label={t`Use this code`}
          disabled={!typedCode(text)}
          onPress={() => submit(text)}
        />
      }
    />
  );
}
