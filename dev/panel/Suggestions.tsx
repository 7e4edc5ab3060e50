import type { Link } from '@lailo/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Card } from './parts.tsx';
import { openInPhone } from './phone-frame.ts';

const SUGGESTIONS: { title: string; hint: string; link: Link }[] = [
  {
    title: 'Be told when the 307 is near',
    hint: 'Press “12 min away”, set a reminder at 臺北車站, then “Bring close”',
    link: { to: 'route', id: 'TPE16111', dir: 0, stop: 'TPE15250' },
  },
  { title: 'Search', hint: '307, 藍1, 18, 台北車站 or Ximen', link: { to: 'search' } },
  { title: 'Plan a trip', hint: '臺北車站 to 故宮博物院 or 台北101', link: { to: 'plan' } },
  { title: 'Find a coach', hint: '臺北市 to 宜蘭縣 or 臺中市', link: { to: 'coach' } },
  { title: 'Catch a train', hint: 'High-speed rail from 台北 to 左營', link: { to: 'rail' } },
  { title: 'Ride the metro', hint: 'Five systems, also while offline', link: { to: 'metro' } },
];

export function Suggestions(): ReactNode {
  return (
    <Card title="Things to try">
      <div className="dev-suggestions">
        {SUGGESTIONS.map(({ title, hint, link }) => (
          <button key={title} onClick={() => openInPhone(link)}>
            <span>
              <strong>{title}</strong>
              {hint}
            </span>
            <ChevronRight size={18} />
          </button>
        ))}
      </div>
    </Card>
  );
}
