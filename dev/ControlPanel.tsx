import dayjs from 'dayjs';
import { createSampleHousehold } from '@/dev/sampleHousehold';

export interface PhoneSnapshot {
  phone: Window & typeof globalThis;
  time: number;
}

function formatInstant(time: number): string {
  return dayjs(time).format('ddd, MMM D YYYY, HH:mm');
}

function Section(props: {
  title: string;
  value: string;
  actions: Record<string, () => void>;
}) {
  return (
    <section>
      <h2>
        {props.title} <span>{props.value}</span>
      </h2>
      {Object.entries(props.actions).map(([label, action]) => (
        <button key={label} type="button" onClick={action}>
          {label}
        </button>
      ))}
    </section>
  );
}

export function ControlPanel({ phone, time }: PhoneSnapshot) {
  const { setClock, setPermission, storeHousehold } = phone.devControls;
  const pending = phone.devScheduler.getPending();

  async function loadSample() {
    const language = navigator.language.startsWith('ko') ? 'ko' : 'en';
    await storeHousehold(createSampleHousehold(new Date(time), language));
    phone.location.reload();
  }

  return (
    <>
      <Section
        title="Data"
        value="replaces what is stored"
        actions={{ 'Load sample household': loadSample }}
      />
      <Section
        title="Clock"
        value={formatInstant(time)}
        actions={{
          'Next reminder': () => setClock(pending[0]?.fireAt ?? time),
          '+1 hour': () => setClock(dayjs(time).add(1, 'hour').valueOf()),
          '+1 day': () => setClock(dayjs(time).add(1, 'day').valueOf()),
          '+1 month': () => setClock(dayjs(time).add(1, 'month').valueOf()),
          Reset: () => setClock(null),
        }}
      />
      <Section
        title="Permission"
        value={phone.devScheduler.permission}
        actions={{
          Grant: () => setPermission('granted'),
          Deny: () => setPermission('denied'),
        }}
      />
      <Section title="Pending reminders" value={String(pending.length)} actions={{}} />
      <ol>
        {pending.map(({ id, fireAt, body }) => (
          <li key={id}>
            <span>
              {formatInstant(fireAt)} · {id.split(':')[0]}
            </span>
            {body}
          </li>
        ))}
      </ol>
    </>
  );
}
