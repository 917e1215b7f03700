import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { colors } from '../../constants/theme';
import { wordProblemWith } from '../../words/refusals';
import Field from './Field';
import IconButton from './IconButton';
import Input from './Input';

/** A react-hook-form field checked by `rule`, one of the shared `fields`. Other props go to TextInput. */
export default function TextField({ control, name, rule, label, hint, secret, grow, ...props }) {
  const [revealed, setRevealed] = useState(false);
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (typed) => rule && wordProblemWith(rule, typed ?? '') },
  });
  const secretProps = secret && {
    secureTextEntry: !revealed,
    autoCapitalize: 'none',
    autoCorrect: false,
    trailing: (
      <IconButton
        variant="plain"
        color={colors.detail}
        icon={revealed ? 'eye-off-outline' : 'eye-outline'}
        label={revealed ? t`Hide typing` : t`Show typing`}
        onPress={() => setRevealed(!revealed)}
      />
    ),
  };
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} grow={grow}>
      <Input
        ref={field.ref}
        label={label}
        value={String(field.value ?? '')}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        invalid={fieldState.invalid}
        {...secretProps}
        {...props}
      />
    </Field>
  );
}
