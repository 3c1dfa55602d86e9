import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { ServerImage } from '@/device/ServerImage';
import type { Preview } from '@/hooks/files/usePreview';

/** An image that fills the screen and, zoomed in, scrolls both ways. */
export function Picture({ preview, name }: { preview: Preview; name: string }): ReactElement {
  const { address, zoom, report } = preview;
  const [{ width, height }, setRoom] = useState({ width: 0, height: 0 });
  const scroller = useRef<ScrollView>(null);
  // The picture lies in the middle, with empty room above it.
  useEffect(() => {
    scroller.current?.scrollTo({ y: (height * (zoom - 1)) / 2, animated: false });
  }, [height, zoom]);
  return (
    <ScrollView
      ref={scroller}
      maximumZoomScale={4}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      <ScrollView horizontal nestedScrollEnabled>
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
