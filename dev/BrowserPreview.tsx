import './preview.css';

import { App } from '@/App';

import { browserServices } from './browser';
import { Panel } from './panel/Panel';
import { providers } from './providers';

const services = { ...browserServices, ...providers };

export default function BrowserPreview() {
  return (
    <>
      <div className="phone">
        <App services={services} />
      </div>
      <Panel />
    </>
  );
}
