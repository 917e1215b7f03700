import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import DrawnPin from '../src/components/map/DrawnPin';
import Sheet from '../src/components/ui/Sheet';

const TOUCH = { nativeEvent: { pageX: 50, pageY: 50 } };

const canScroll = () => screen.UNSAFE_getByType(ScrollView).props.scrollEnabled;

test.each(['responderRelease', 'responderTerminate'])(
  'a sheet stands still while its pin is held, until %s',
  (end) => {
    render(
      <Sheet title="Site" onClose={() => {}}>
        <DrawnPin x={50} y={50} color="green" onDrop={() => {}} />
      </Sheet>,
    );
    fireEvent(screen.getByTestId('pin'), 'responderGrant', TOUCH);
    expect(canScroll()).toBe(false);
    fireEvent(screen.getByTestId('pin'), end, TOUCH);
    expect(canScroll()).toBe(true);
  },
);
