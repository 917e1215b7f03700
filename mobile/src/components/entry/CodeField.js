import { CODE_LENGTH } from '@team-attendance/rules';
import { useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { OtpInput } from 'react-native-otp-entry';

import { colors, radii, sizes, spacing, typography } from '../../constants/theme';
import { codeIn } from '../../words/invites';
import { Field } from '../ui';

const LABEL = 'Invite code';

const validate = (code) =>
  code.length === CODE_LENGTH || `Enter all ${CODE_LENGTH} letters and digits of the code.`;

/** A whole code that is pasted after a wrong one replaces it. */
function codeAfter(previous, typed) {
  const added = typed.startsWith(previous) ? codeIn(typed.slice(previous.length)) : '';
  return added.length === CODE_LENGTH ? added : codeIn(typed);
}

export default function CodeField({ control, onFilled }) {
  const boxes = useRef(null);
  const { field, fieldState } = useController({ control, name: 'code', rules: { validate } });
  useEffect(() => boxes.current.setValue(field.value), [field.value]);

  return (
    <Field
      label={LABEL}
      hint="Type it, or paste the whole invite."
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
          'aria-label': LABEL,
          maxLength: undefined,
          value: field.value,
          onChangeText: (typed) => field.onChange(codeAfter(field.value, typed)),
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
