import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { SWITCH_DEFINITIONS } from '../../standIns/browser/switchStore';
import type {
  SwitchDefinition,
  SwitchName,
} from '../../standIns/browser/switchStore';
import type { PhoneProps } from '../types';

const SWITCH_NAMES = Object.keys(SWITCH_DEFINITIONS) as SwitchName[];

function SwitchRow({
  phone,
  name,
}: PhoneProps & { name: SwitchName }): ReactElement {
  const { switches } = phone.device;
  const { label, options } = SWITCH_DEFINITIONS[name];
  const selectedValue = useStore(switches, state => state[name]);
  return (
    <div aria-label={label} className="switch-row" role="radiogroup">
      {label}
      <div className="segments">
        {Object.entries(options).map(([value, optionLabel]) => (
          <label key={value}>
            <input
              checked={value === selectedValue}
              name={`${phone.name}-${name}`}
              onChange={() => switches.setState({ [name]: value })}
              type="radio"
            />
            {optionLabel}
          </label>
        ))}
      </div>
    </div>
  );
}

export function SwitchControls({ phone }: PhoneProps): ReactElement {
  const renderGroup = (group: SwitchDefinition['group']): ReactElement[] =>
    SWITCH_NAMES.filter(name => SWITCH_DEFINITIONS[name].group === group).map(
      name => <SwitchRow key={name} name={name} phone={phone} />,
    );
  return (
    <div>
      {renderGroup('phone')}
      <details>
        <summary>Permissions</summary>
        {renderGroup('permissions')}
      </details>
    </div>
  );
}
