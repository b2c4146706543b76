import Plus from 'lucide-react-native/icons/plus';

import { useIsOnline } from '../platformContext';
import { Button } from './Button';

/** A list screen's primary action. It is disabled offline. */
export function AddButton({ label, onPress }: { label: string; onPress: () => void }) {
  return <Button icon={Plus} label={label} disabled={!useIsOnline()} onPress={onPress} />;
}
