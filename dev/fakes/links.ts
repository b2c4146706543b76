import type { Links } from '../../app/src/services/device/links';
import { clipboard } from './clipboard';

/** A link is opened by putting it after `#` in the address bar. Sharing copies the message. */
export const links: Links = {
  subscribe(listener) {
    const reportLink = () => listener(location.hash.slice(1));
    reportLink();
    window.addEventListener('hashchange', reportLink);
    return () => window.removeEventListener('hashchange', reportLink);
  },
  share: clipboard.copyText,
};
