import type { ReactElement } from 'react';
import { OUTSIDE_SECTIONS } from '../sections';

export function OutsidePanel(): ReactElement {
  return (
    <section aria-label="Outside world" className="outside-panel">
      <header>
        <h2>Outside world</h2>
        <p className="muted">An ordinary mobile and mailbox, without Selvary</p>
      </header>
      {OUTSIDE_SECTIONS.map(({ title, Content }) => (
        <details aria-label={title} className="card" key={title} open>
          <summary className="card-title">{title}</summary>
          <Content />
        </details>
      ))}
    </section>
  );
}
