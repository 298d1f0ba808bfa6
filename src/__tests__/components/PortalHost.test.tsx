import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { Portal, PortalHost } from '@/contexts/PortalContext';

beforeEach(() => {
  render(
    <PortalHost>
      <Text>Screen</Text>
      <Portal>
        <Text>Sheet</Text>
      </Portal>
      <Portal>
        <Text>Dialog</Text>
      </Portal>
    </PortalHost>,
  );
});

test('a screen reader reaches only the top layer', () => {
  expect(screen.queryByText('Screen')).toBeNull();
  expect(screen.queryByText('Sheet')).toBeNull();
  expect(screen.getByText('Dialog')).toBeOnTheScreen();
});

test('the views whose aria-hidden changes are excluded from view flattening', () => {
  const views = screen.UNSAFE_getAllByType(View);

  expect(views.map(view => view.props.collapsable)).toEqual([
    false,
    false,
    false,
  ]);
});
