import { PortalProvider } from '@gorhom/portal';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { ModalHost, ModalPortal } from './modal-host';
import { Text } from './text';

function Layers({ sheetTitles = [], hasCall = false }: { sheetTitles?: string[]; hasCall?: boolean }) {
  return (
    <PortalProvider shouldAddRootHost={false}>
      <ModalHost name="call">
        <ModalHost name="sheets">
          <Text>Home</Text>
          {sheetTitles.map((title) => (
            <ModalPortal key={title} hostName="sheets">
              <Text>{title}</Text>
            </ModalPortal>
          ))}
          {hasCall && (
            <ModalPortal hostName="call">
              <Text>Call</Text>
            </ModalPortal>
          )}
        </ModalHost>
      </ModalHost>
    </PortalProvider>
  );
}

function listAccessibleTexts() {
  return screen.getAllByText(/./).flatMap((text) => text.props.children);
}

test('a modal hides the screen from screen readers', () => {
  render(<Layers sheetTitles={['Photo']} />);

  expect(listAccessibleTexts()).toEqual(['Photo']);
});

test('a modal hides the modals of a lower host', () => {
  render(<Layers sheetTitles={['Photo']} hasCall />);

  expect(listAccessibleTexts()).toEqual(['Call']);
});

test('the screen stays hidden while one of two modals is still open', () => {
  render(<Layers sheetTitles={['Photo', 'Delete']} />);

  screen.rerender(<Layers sheetTitles={['Photo']} />);

  expect(listAccessibleTexts()).toEqual(['Photo']);
});

test('the screen is accessible again once the last modal has closed', () => {
  render(<Layers sheetTitles={['Photo']} />);

  screen.rerender(<Layers />);

  expect(listAccessibleTexts()).toEqual(['Home']);
});

test('a modal keeps its state when an earlier one closes', () => {
  const buildFields = (labels: string[]) => (
    <PortalProvider shouldAddRootHost={false}>
      <ModalHost name="sheets">
        {labels.map((label) => (
          <ModalPortal key={label} hostName="sheets">
            <TextInput aria-label={label} />
          </ModalPortal>
        ))}
      </ModalHost>
    </PortalProvider>
  );
  render(buildFields(['Name', 'Note']));
  fireEvent.changeText(screen.getByLabelText('Note'), 'Well done');

  screen.rerender(buildFields(['Note']));

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Well done');
});
