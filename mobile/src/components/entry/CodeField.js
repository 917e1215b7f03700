import { t } from '@lingui/core/macro';
import { CODE_LENGTH } from '@team-attendance/rules';
import { useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { OtpInput } from 'react-native-otp-entry';

import { colors, radii, sizes, spacing, typography } from '../../constants/theme';
import { codeIn } from '../../words/invites';
import { Field } from '../ui';

const validate = (code) =>
  code.length === CODE_LENGTH || t`Enter all ${CODE_LENGTH} letters and digits of the code.`;

/** A whole code that is pasted replaces the one there, and so does any typing after a refused one. */
function codeAfter(previous, typed, isRefused) {
  const isAddedTo = typed.startsWith(previous) || typed.endsWith(previous);
  const added = isAddedTo ? codeIn(typed.replace(previous, '')) : '';
  return added.length === CODE_LENGTH || (isRefused && added) ? added : codeIn(typed);
}

/** `onType(text)` gets what was typed or pasted, as it came. */
export default function CodeField({ control, isRefused, onType, onFilled }) {
  const label = t`Invite code`;
  const boxes = useRef(null);
  const { field, fieldState } = useController({ control, name: 'code', rules: { validate } });
  useEffect(() => boxes.current.setValue(field.value), [field.value]);

  function change(typed) {
    field.onChange(codeAfter(field.value, typed, isRefused));
    onType(typed.startsWith(field.value) ? typed.slice(field.value.length) : typed);
  }

  return (
    <Field
      label={label}
      hint={t`Type it, or paste the whole invite.`}
      error={fieldState.error?.message}
    >
      <OtpInput
        ref={boxes}
        type="alphanumeric"
        numberOfDigits={CODE_LENGTH}
        autoFocus={false}
        focusColor={colors.primary}
        textProps={{ 'aria-hidden': true, maxFontSizeMultiplier: 1.2 }}
        // The library cuts at 8 characters and drops anything with a space, before it can be cleaned.
        textInputProps={{
          'aria-label': label,
          maxLength: undefined,
          value: field.value,
          onChangeText: change,
          onSubmitEditing: onFilled,
          enterKeyHint: 'next',
          autoCapitalize: 'characters',
          autoCorrect: false,
          autoComplete: 'off',
          textContentType: 'none',
          style: typography.input,
        }}
        theme={{
          containerStyle: styles.boxes,
          pinCodeContainerStyle: [styles.box, fieldState.invalid && styles.invalid],
          pinCodeTextStyle: styles.letter,
          focusStickStyle: styles.caret,
        }}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { gap: spacing.xs },
  box: {
    flex: 1,
    width: 'auto',
    height: sizes.target + spacing.xs,
    backgroundColor: colors.page,
    borderRadius: radii.small,
    borderColor: colors.borderStrong,
  },
  invalid: { borderColor: colors.red },
  letter: { ...typography.figure, color: colors.navy },
  caret: { height: spacing.xl },
});
