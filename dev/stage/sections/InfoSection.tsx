import type { ReactElement } from 'react';
import { useOutsideQuery } from './outsideApi';

export function InfoSection(): ReactElement {
  const { data = {}, isError } =
    useOutsideQuery<Record<string, string | number>>('/info');
  if (isError) {
    return <p role="alert">The rig has stopped. Start it with npm run dev.</p>;
  }
  return (
    <dl className="info-list">
      {Object.entries(data).map(([name, value]) => (
        <div key={name}>
          <dt className="muted">{name}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
