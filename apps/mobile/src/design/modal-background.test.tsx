import { render, screen } from '@testing-library/react-native';
import { ModalBackground, useHideModalBackground } from './modal-background';
import { Text } from './text';

function Modal() {
  useHideModalBackground();
  return null;
}

function ScreenWithModals({ modalCount }: { modalCount: number }) {
  return (
    <ModalBackground>
      <Text>Home</Text>
      {Array.from({ length: modalCount }, (_, modalIndex) => (
        <Modal key={modalIndex} />
      ))}
    </ModalBackground>
  );
}

test.each([
  { modalCount: 1, isHidden: true },
  { modalCount: 0, isHidden: false },
])('with $modalCount of 2 modals still open, the background has isHidden=$isHidden', ({ modalCount, isHidden }) => {
  render(<ScreenWithModals modalCount={2} />);

  screen.rerender(<ScreenWithModals modalCount={modalCount} />);

  expect(screen.queryByText('Home') === null).toBe(isHidden);
});
