import { NavigationContext } from '@react-navigation/native';
import { render, renderHook } from '@testing-library/react-native';
import { RevealContext, useReveal, useRevealing } from '../../src/components/reveal.js';

test.each([
  ['in sight is left alone', 600, []],
  ['above is brought down, with all that fits above it', 450, [170]],
  ['at the head of the page takes it to the top', 10, [0]],
  ['half below is brought up', 850, [570]],
])('a view %s', (_, top, scrolls) => {
  const scrollTo = jest.fn();
  const { props, content, reveal } = renderHook(() => useRevealing({ current: { scrollTo } })).result.current;
  content.current = {};
  props.onLayout({ nativeEvent: { layout: { height: 400 } } });
  props.onScroll({ nativeEvent: { contentOffset: { y: 500 } } });
  reveal({ measureLayout: (_content, tell) => tell(0, top, 280, 100) });
  expect(scrollTo.mock.calls.map(([{ y }]) => y)).toEqual(scrolls);
});

test('news is revealed once, when its screen is in front, and never as the screen opens', () => {
  const reveal = jest.fn();
  function News({ news }) {
    useReveal(news).current = {};
    return null;
  }
  const page = (news, focused = true) => (
    <NavigationContext value={{ isFocused: () => focused, addListener: () => () => {} }}>
      <RevealContext value={reveal}>
        <News news={news} />
      </RevealContext>
    </NavigationContext>
  );
  const { rerender } = render(page('Confirmed'));
  rerender(page(null));
  rerender(page('Cancelled', false));
  expect(reveal).not.toHaveBeenCalled();
  rerender(page('Cancelled'));
  rerender(page('Cancelled'));
  expect(reveal).toHaveBeenCalledTimes(1);
});
