import type { Clipboard } from '../../app/src/services/device/clipboard';

export const clipboard: Clipboard = { copyText: (text) => navigator.clipboard.writeText(text) };
