import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { memoizeButton } from '@/components/controls/memoizeButton';

function createButton() {
  const renderButton = jest.fn(({ label, onPress }) => <Text onPress={onPress}>{label}</Text>);
  return { renderButton, Button: memoizeButton((props) => renderButton(props)) };
}

test('a new onPress alone does not render the button again', () => {
  const { renderButton, Button } = createButton();
  render(<Button label="Save" onPress={jest.fn()} />);

  screen.rerender(<Button label="Save" onPress={jest.fn()} />);

  expect(renderButton).toHaveBeenCalledTimes(1);
});

test('a press calls the latest onPress', () => {
  const { Button } = createButton();
  const latestOnPress = jest.fn();
  render(<Button label="Save" onPress={jest.fn()} />);
  screen.rerender(<Button label="Save" onPress={latestOnPress} />);

  fireEvent.press(screen.getByText('Save'));

  expect(latestOnPress).toHaveBeenCalledTimes(1);
});
