import { useLingui } from '@lingui/react/macro';
import { useId, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { makeStyles, useColors } from '../theme/styles';
import { fontFamily, sizes, space, typography } from '../theme/theme';
import { Field, useBoxStyles, type FieldProps } from './Field';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'onChange' | 'onChangeText' | 'style'> {
  value: string;
  onChange: (text: string) => void;
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  /** IconButtons inside the box, at its end. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  disabled,
  onChange,
  icon,
  prefix,
  suffix,
  trailing,
  secureTextEntry,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const { t } = useLingui();
  const box = useBoxStyles();
  const styles = useStyles();
  const colors = useColors();
  const noteId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error} noteId={noteId}>
      <View
        style={[
          box.box,
          isFocused && box.focused,
          !!error && box.invalid,
          disabled && box.disabled,
        ]}
      >
        {icon && <Icon name={icon} color="textMuted" />}
        {!!prefix && <Text muted>{prefix}</Text>}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={error || hint ? noteId : undefined}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          readOnly={disabled}
          placeholderTextColor={colors.textMuted}
          secureTextEntry={secureTextEntry && !isRevealed}
          {...input}
          onChangeText={onChange}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
        />
        {!!suffix && (
          <Text muted style={box.end}>
            {suffix}
          </Text>
        )}
        <View style={styles.buttons}>
          {secureTextEntry && (
            <IconButton
              icon={isRevealed ? 'eye-off' : 'eye'}
              color="textMuted"
              label={isRevealed ? t`Hide` : t`Show`}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )}
          {trailing}
        </View>
      </View>
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target - 2,
    padding: 0,
    fontFamily,
    fontSize: typography.body.fontSize,
    fontVariant: ['tabular-nums'],
    color: colors.text,
    // The box draws the focus ring.
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
  buttons: { flexDirection: 'row', margin: -1 },
}));
