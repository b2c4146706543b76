import type { Haptics } from '../../app/src/services/device/haptics';

export const haptics: Haptics = { select() {}, success() {}, error() {} };
