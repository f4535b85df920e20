import { App } from '@/App';
import { phoneServices } from '@/services/phone';

import { providers } from './providers';

const services = { ...phoneServices, ...providers };

export default function PhonePreview() {
  return <App services={services} />;
}
