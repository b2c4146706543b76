import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { renderComponent } from '../../../test/renderComponent';
import { Button } from '../controls/Button';
import { BottomSheet } from './BottomSheet';
import { useConfirm } from './ConfirmProvider';

function RemovalSheet({ onAnswer }: { onAnswer: (isConfirmed: boolean) => void }) {
  const confirm = useConfirm();
  const confirmRemoval = () => confirm({ title: 'Remove?', confirmLabel: 'Yes' }).then(onAnswer);

  return (
    <BottomSheet isOpen title="Photo" onClose={jest.fn()}>
      <Button label="Remove" onPress={() => void confirmRemoval()} />
    </BottomSheet>
  );
}

function openDialog(onAnswer = jest.fn()) {
  renderComponent(<RemovalSheet onAnswer={onAnswer} />);
  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));
}

test('a dialog over a sheet reports its answer', async () => {
  const onAnswer = jest.fn();
  openDialog(onAnswer);

  fireEvent.press(screen.getByRole('button', { name: 'Yes' }));

  await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(true));
});

test('a dialog over a sheet is a second native modal on Android only', () => {
  openDialog();

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'android' ? 2 : 1);
});
