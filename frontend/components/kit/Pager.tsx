import { clsx } from 'clsx';
import {
  useDeferredValue,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { direction } from '@/device/direction';
import { Directed } from './Directed';
import { Tap } from './Tap';

export interface PagerPage {
  /** Names the page's dot. */
  title: string;
  content: ReactElement;
}

interface DotsProps {
  pages: PagerPage[];
  current: number;
  onPick: (index: number) => void;
}

function Dots({ pages, current, onPick }: DotsProps): ReactElement {
  return (
    <View role="tablist" className="-my-2.5 flex-row self-center">
      {pages.map(({ title }, index) => (
        <Tap
          key={title}
          role="tab"
          aria-label={title}
          aria-selected={index === current}
          onPress={() => onPick(index)}
          // The outer dots lean inwards, so that thumb-sized targets still read as one row.
          className={clsx(
            'w-11 justify-center px-1',
            index === 0 ? 'items-end' : index === pages.length - 1 ? 'items-start' : 'items-center',
          )}
        >
          <View
            className={clsx(
              'h-2 rounded-full',
              index === current ? 'w-5 bg-primary' : 'w-2 bg-outline/60',
            )}
          />
        </Tap>
      ))}
    </View>
  );
}

/**
 * Pages side by side, all as tall as the tallest, turned by a swipe or a dot. The scroller itself
 * always runs left to right, since each platform counts a right-to-left offset in its own way.
 */
export function Pager({ pages }: { pages: PagerPage[] }): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [current, setCurrent] = useState(0);
  // Pages out of sight are drawn after the frame that the person is waiting for.
  const unhurried = useDeferredValue(pages, []);
  const drawn = pages.map(({ title, content }, index) => ({
    title,
    content: index === current ? content : unhurried[index]?.content,
  }));
  const fromLeft = (index: number): number =>
    direction === 'rtl' ? pages.length - 1 - index : index;
  const turnTo = (index: number, animated: boolean): void =>
    scroller.current?.scrollTo({ x: fromLeft(index) * width, animated });
  const keepPage = (): void => turnTo(current, false);
  // A browser ignores `contentOffset`, and would paint the last page first.
  const onMount = useEffectEvent(keepPage);
  useLayoutEffect(() => {
    if (direction === 'rtl') onMount();
  }, []);

  return (
    <View className={clsx(pages.length === 1 && 'pb-2')}>
      <Directed to="ltr">
        <ScrollView
          ref={scroller}
          horizontal
          pagingEnabled
          contentOffset={{ x: fromLeft(0) * width, y: 0 }}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          // A screen that is out of sight measures nothing.
          onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
          onContentSizeChange={keepPage}
          onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
            if (Math.abs(layoutMeasurement.width - width) < 1)
              setCurrent(fromLeft(Math.round(contentOffset.x / width)));
          }}
        >
          {(direction === 'rtl' ? drawn.reverse() : drawn).map(({ title, content }) => (
            <Directed key={title} to={direction} style={{ width, flexGrow: 1 }}>
              {content}
            </Directed>
          ))}
        </ScrollView>
      </Directed>
      {pages.length > 1 && (
        <Dots pages={pages} current={current} onPick={(index) => turnTo(index, true)} />
      )}
    </View>
  );
}
