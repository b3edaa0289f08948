import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { ScrollView, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { useProgressiveList } from '@/hooks/useProgressiveList';
import {
  calculateOffset,
  findAnchor,
  sumHeights,
  type BlockLayout,
  type ReadingAnchor,
} from '@/lib/readingAnchor';
import { roundHalfUp } from '@/lib/rounding';

const SCROLL_EVENT_INTERVAL_MS = 200;
/** Covers the rounding of each block's height to whole pixels. */
const HEIGHT_TOLERANCE = 24;
/** Fills a tall phone's screen. */
const INITIAL_BLOCK_COUNT = 6;

export interface AnchoredScrollHandle {
  scrollToBlock(blockKey: string): void;
}

interface AnchoredScrollViewProps {
  blocks: { key: string; content: ReactNode }[];
  initialAnchor: ReadingAnchor;
  onPositionChange: (anchor: ReadingAnchor, progress: number) => void;
  ref: Ref<AnchoredScrollHandle>;
}

/** Keeps the same text at the top of the screen whenever the heights of `blocks` change. */
export function AnchoredScrollView({
  blocks,
  initialAnchor,
  onPositionChange,
  ref,
}: AnchoredScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const anchorRef = useRef(initialAnchor);
  const heightsByKeyRef = useRef(new Map<string, number>());
  const contentHeightRef = useRef(0);
  const viewportHeightRef = useRef(0);
  // An anchor further down can be scrolled to only when every block has been measured.
  const startsAtTop = initialAnchor.blockKey === blocks[0]?.key;
  const mountedBlocks = useProgressiveList(blocks, startsAtTop ? INITIAL_BLOCK_COUNT : Infinity);

  /** Returns null during a layout pass, while the measured blocks do not add up to the content. */
  function getSettledLayouts(contentHeight: number): BlockLayout[] | null {
    const layouts = blocks.map(({ key }) => ({
      key,
      height: heightsByKeyRef.current.get(key) ?? NaN,
    }));
    const isSettled = Math.abs(sumHeights(layouts) - contentHeight) < HEIGHT_TOLERANCE;
    return isSettled && contentHeight > 0 && viewportHeightRef.current > 0 ? layouts : null;
  }

  function reportPosition(offset: number): void {
    const maxOffset = contentHeightRef.current - viewportHeightRef.current;
    const progress = offset >= maxOffset - HEIGHT_TOLERANCE ? 1 : Math.max(0, offset) / maxOffset;
    onPositionChange(anchorRef.current, roundHalfUp(progress, 2));
  }

  function scrollToAnchor(): void {
    const layouts = getSettledLayouts(contentHeightRef.current);
    if (!layouts) return;
    const offset = calculateOffset(layouts, anchorRef.current);
    scrollViewRef.current?.scrollTo({ y: offset, animated: false });
    reportPosition(offset);
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const layouts = getSettledLayouts(nativeEvent.contentSize.height);
    if (!layouts) return;
    // One point further, so that an offset rounded down does not select the block above.
    anchorRef.current = findAnchor(layouts, nativeEvent.contentOffset.y + 1);
    reportPosition(nativeEvent.contentOffset.y);
  }

  useImperativeHandle(ref, () => ({
    scrollToBlock(blockKey) {
      anchorRef.current = { blockKey, fraction: 0 };
      scrollToAnchor();
    },
  }));

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="reader-scroll"
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={handleScroll}
      onScrollEndDrag={handleScroll}
      onMomentumScrollEnd={handleScroll}
      onLayout={({ nativeEvent }) => {
        viewportHeightRef.current = nativeEvent.layout.height;
        scrollToAnchor();
      }}
      onContentSizeChange={(_width, height) => {
        contentHeightRef.current = height;
        scrollToAnchor();
      }}
    >
      {mountedBlocks.map(({ key, content }) => (
        <View
          key={key}
          testID={`block-${key}`}
          onLayout={({ nativeEvent }) => {
            if (heightsByKeyRef.current.get(key) === nativeEvent.layout.height) return;
            heightsByKeyRef.current.set(key, nativeEvent.layout.height);
            scrollToAnchor();
          }}
        >
          {content}
        </View>
      ))}
    </ScrollView>
  );
}
