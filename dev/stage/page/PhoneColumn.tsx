import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { PHONE_CONTROLS } from '../controls';
import { PHONE_READY_EVENT } from '../types';
import type { StagePhone } from '../types';

function useStagePhone(name: string): StagePhone | null {
  const [phone, setPhone] = useState<StagePhone | null>(null);
  useEffect(() => {
    const handleReady = ({ detail }: CustomEvent<StagePhone>): void => {
      if (detail.name === name) {
        setPhone(detail);
      }
    };
    window.addEventListener(PHONE_READY_EVENT, handleReady);
    return () => window.removeEventListener(PHONE_READY_EVENT, handleReady);
  }, [name]);
  return phone;
}

export function PhoneColumn({ name }: { name: string }): ReactElement {
  const phone = useStagePhone(name);
  const title = `Phone ${name}`;
  return (
    <section aria-label={title} className="phone-column">
      <div className="phone-frame">
        <iframe src={`/phone?device=${name}&systemBars`} title={title} />
      </div>
      <div className="card stack">
        <h2 className="card-title">{title}</h2>
        {phone &&
          PHONE_CONTROLS.map((Control, index) => (
            <Control key={index} phone={phone} />
          ))}
      </div>
    </section>
  );
}
