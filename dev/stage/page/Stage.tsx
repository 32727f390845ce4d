import type { ReactElement } from 'react';
import logoUrl from '../../../src/assets/images/logo-mark.svg';
import { OutsidePanel } from './OutsidePanel';
import { PhoneColumn } from './PhoneColumn';

export function Stage(): ReactElement {
  return (
    <main className="stage">
      <header className="stage-header">
        <img alt="" height={32} src={logoUrl} width={32} />
        <h1>Selvary</h1>
        <p className="muted">Two phones and the outside world, on one server</p>
      </header>
      <PhoneColumn name="A" />
      <PhoneColumn name="B" />
      <OutsidePanel />
    </main>
  );
}
