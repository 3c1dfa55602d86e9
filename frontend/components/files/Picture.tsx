import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { direction } from '@/device/direction';
import { ServerImage } from '@/device/ServerImage';
import type { Preview } from '@/hooks/files/usePreview';

// A browser counts a right-to-left scroll downwards from zero.
const SIDEWAYS = Platform.OS === 'web' && direction === 'rtl' ? -1 : 1;

/** An image that fills the screen and, zoomed in, scrolls both ways. */
export function Picture({ preview, name }: { preview: Preview; name: string }): ReactElement {
  const { address, zoom, report } = preview;
  const [{ width, height }, setRoom] = useState({ width: 0, height: 0 });
  const scroller = useRef<ScrollView>(null);
  const sideways = useRef<ScrollView>(null);
  useEffect(() => {
    const toMiddle = (zoom - 1) / 2;
    scroller.current?.scrollTo({ y: height * toMiddle, animated: false });
    sideways.current?.scrollTo({ x: SIDEWAYS * width * toMiddle, animated: false });
  }, [width, height, zoom]);
  return (
    <ScrollView
      ref={scroller}
      maximumZoomScale={4}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      <ScrollView ref={sideways} horizontal nestedScrollEnabled>
        <View style={{ width: width * zoom, height: height * zoom }}>
          <ServerImage
            address={address}
            fit="contain"
            label={name}
            onLoad={() => report('shown')}
            onError={() => report('failed')}
          />
        </View>
      </ScrollView>
    </ScrollView>
  );
}
