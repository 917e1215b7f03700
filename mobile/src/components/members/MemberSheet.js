import { t } from '@lingui/core/macro';
import { fields, payrollIdField, ROLES } from '@team-attendance/rules';
import { useController } from 'react-hook-form';

import { changesBetween } from '../../utils/changesBetween';
import { addressOf, isAccountDeleted, roleWords } from '../../words/roles';
import {
  Button,
  Chips,
  FormSheet,
  SwitchRow,
  Text,
  TextField,
  useAction,
  useLiveForm,
} from '../ui';

const roleOptions = () => ROLES.map((value) => ({ value, title: roleWords()[value].text }));

/** `editable` lists the fields that the viewer may change. Only changed ones are saved. */
export default function MemberSheet({ member, editable, onSave, onSetActive, onClose, children }) {
  const form = useLiveForm({
    displayName: member.displayName,
    role: member.role,
    leadsCrew: member.leadsCrew,
    payrollId: member.payrollId ?? '',
  });
  const { field: role } = useController({ control: form.control, name: 'role' });
  const { field: leadsCrew } = useController({ control: form.control, name: 'leadsCrew' });
  const changesIn = (values) => changesBetween(form.formState.defaultValues, values);
  const toggling = useAction(() => onSetActive(!member.active, changesIn(form.getValues())));

  return (
    <FormSheet
      form={form}
      title={member.displayName}
      detail={addressOf(member)}
      onSave={(values) => onSave(changesIn(values))}
      onClose={onClose}
    >
      {editable.includes('displayName') && (
        <TextField
          control={form.control}
          name="displayName"
          label={t`Name`}
          rule={fields.displayName}
          autoCapitalize="words"
        />
      )}
      {editable.includes('payrollId') && (
        <TextField
          control={form.control}
          name="payrollId"
          label={t`Payroll ID (optional)`}
          rule={payrollIdField}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      {editable.includes('role') && member.hasAccount && (
        <>
          <Chips
            label={t`Role`}
            grow
            options={roleOptions()}
            value={role.value}
            onChange={role.onChange}
          />
          <Text variant="detail">{roleWords()[role.value].can}</Text>
        </>
      )}
      {editable.includes('leadsCrew') && member.hasAccount && (
        <SwitchRow
          title={t`Leads a crew`}
          detail={t`Punches for the people who are with them. A lead sees who is on the clock, but nobody's hours.`}
          value={leadsCrew.value}
          onChange={leadsCrew.onChange}
        />
      )}
      {children}
      {editable.includes('active') && !isAccountDeleted(member) && (
        <Button
          variant={member.active ? 'caution' : 'secondary'}
          icon={member.active ? 'person-remove-outline' : 'person-add-outline'}
          title={member.active ? t`Deactivate` : t`Reactivate`}
          {...toggling}
        />
      )}
    </FormSheet>
  );
}
