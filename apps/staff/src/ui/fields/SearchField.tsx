import { useLingui } from '@lingui/react/macro';
import { IconButton } from '../controls/IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function SearchField({ trailing, ...props }: TextFieldProps) {
  const { t } = useLingui();
  return (
    <TextField
      role="searchbox"
      icon="search"
      hideLabel
      enterKeyHint="search"
      placeholder={props.label}
      {...props}
      trailing={
        <>
          {props.value !== '' && (
            <IconButton
              icon="x"
              color="textMuted"
              label={t`Clear`}
              onPress={() => props.onChange('')}
            />
          )}
          {trailing}
        </>
      }
    />
  );
}
