import '@/lib/i18n';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, RefreshControl } from 'react-native';
import { Field } from './Field';
import { ScreenList } from './Screen';

it('refreshes a list that is pulled down', () => {
  const onRefresh = jest.fn();
  render(<ScreenList data={[]} renderItem={null} refreshing={false} onRefresh={onRefresh} />);
  screen.UNSAFE_getByType(RefreshControl).props.onRefresh();
  expect(onRefresh).toHaveBeenCalledTimes(1);
});

it('selects a price that starts focused on iOS, and then leaves the caret alone', () => {
  render(<Field label="Price" value="1,250.00" autoFocus selectTextOnFocus />);
  const input = () => screen.getByLabelText('Price');
  expect(input().props.selection).toEqual(Platform.OS === 'ios' ? { start: 0, end: 8 } : undefined);
  fireEvent(input(), 'focus');
  expect(input().props.selection).toBeUndefined();
});

it.each([
  [{ multiline: true }, '\uf0b7 Tables\v\uf0b7 Chairs', '• Tables\n• Chairs'],
  [{ inputMode: 'email' }, 'ventas@example.com\u200b', 'ventas@example.com'],
  [{ inputMode: 'tel' }, '\u202a55 5555 0101\u202c', '55 5555 0101'],
  [{ secureTextEntry: false }, 'pass\uf0b7word', 'pass\uf0b7word'],
])('cleans what is pasted into a field with %j', (props, pasted, cleaned) => {
  const onChangeText = jest.fn();
  render(<Field label="Text" onChangeText={onChangeText} {...props} />);
  fireEvent.changeText(screen.getByLabelText('Text'), pasted);
  expect(onChangeText).toHaveBeenCalledWith(cleaned);
});
