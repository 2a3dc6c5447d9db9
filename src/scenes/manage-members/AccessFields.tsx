import {
  hasPermission,
  PERMISSIONS,
  ROLES,
  type MemberAccess,
  type Permission,
} from '@tramline/domain';
import type {ReactNode} from 'react';
import {Field} from '@/components/Field/Field';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {SegmentedControl} from '@/components/SegmentedControl/SegmentedControl';
import {SwitchRow} from '@/components/SwitchRow/SwitchRow';
import {translate} from '@/i18n';

interface AccessFieldsProps {
  access: MemberAccess;
  onChange: (access: MemberAccess) => void;
}

export function AccessFields({access, onChange}: AccessFieldsProps): ReactNode {
  const isAdmin = access.role === 'admin';

  function setPermission(permission: Permission, isGranted: boolean): void {
    const others = access.permissions.filter(other => other !== permission);
    onChange({...access, permissions: isGranted ? [...others, permission] : others});
  }

  return (
    <>
      <Field
        label={translate('groupAdmin.members.role')}
        hint={translate('groupAdmin.members.adminHint')}>
        <SegmentedControl
          label={translate('groupAdmin.members.role')}
          options={ROLES.map(value => ({value, label: translate(`groups.roles.${value}`)}))}
          value={access.role}
          onChange={role => onChange({...access, role})}
        />
      </Field>
      <Field label={translate('groupAdmin.members.permissions')}>
        <ListGroup>
          {PERMISSIONS.map(permission => (
            <SwitchRow
              key={permission}
              title={translate(`groupAdmin.permissions.${permission}.label`)}
              subtitle={translate(`groupAdmin.permissions.${permission}.description`)}
              isOn={hasPermission(access, permission)}
              isDisabled={isAdmin}
              onChange={isOn => setPermission(permission, isOn)}
            />
          ))}
        </ListGroup>
      </Field>
    </>
  );
}
